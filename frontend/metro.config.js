const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These settings are compiled into the code, so a cached file must not outlive a change to them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// Metro would leave one of two cores idle.
config.maxWorkers = Math.min(8, availableParallelism());

module.exports = config;
