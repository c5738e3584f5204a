// MapLibre loads its worker by address, so the file is served beside the app.
const { cpSync } = require('node:fs');
const { join } = require('node:path');

cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  join(__dirname, '../public/maplibre/worker.mjs'),
);
