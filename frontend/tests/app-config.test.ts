// What Expo's plugins would write into the native projects.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { LIVE_STATUS_URL } from '../src/services/device/live-status';

const root = join(__dirname, '..');
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: root,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        CARPOOL_APP_ID: 'eg.example.ride',
        ANDROID_MAPS_KEY: 'a-key',
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  ),
);
const native = config._internal.modResults[Platform.OS];

function checkIos() {
  const { infoPlist, entitlements } = native;
  expect(infoPlist.UIBackgroundModes).toEqual(
    expect.arrayContaining(['location', 'processing']),
  );
  expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  // No push entitlement.
  expect(entitlements).toEqual({
    'com.apple.security.application-groups': ['group.eg.example.ride'],
  });
  // The local network prompt is the development launcher's.
  const prompts = Object.keys(infoPlist).filter((key) =>
    /(?<!LocalNetwork)UsageDescription$/.test(key),
  );
  expect(prompts.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const prompt of prompts) {
    expect(infoPlist[prompt]).not.toContain('$(PRODUCT_NAME)');
    expect(config.locales.ar.ios[prompt]).toMatch(/[\u0600-\u06ff]/);
  }
}

function checkAndroid() {
  const { manifest } = native.manifest;
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
    ]),
  );
  expect(asked.join()).not.toMatch(/BACKGROUND_LOCATION|CAMERA|RECORD_AUDIO/);
  const [application] = manifest.application;
  expect(application.$).toMatchObject({
    'android:supportsRtl': 'true',
    'android:allowBackup': 'false',
  });
  expect(JSON.stringify(application['meta-data'])).toMatch(
    /geo\.API_KEY","android:value":"a-key/,
  );
}

it(
  'asks for what the app uses, and no more',
  Platform.OS === 'ios' ? checkIos : checkAndroid,
);

it('has its icons, its link scheme and Sentry’s plugin', () => {
  const pictures = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
  expect(pictures.filter((path) => !existsSync(join(root, path)))).toEqual([]);
  expect(LIVE_STATUS_URL).toMatch(`${config.scheme}://`);
  expect(config._internal.pluginHistory).toHaveProperty([
    '@sentry/react-native/expo',
  ]);
});
