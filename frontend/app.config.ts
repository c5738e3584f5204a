import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.CARPOOL_APP_ID ?? 'app.sharedride.carpool';

const config: ExpoConfig = {
  name: 'Shared Ride',
  slug: 'shared-ride-carpool',
  scheme: 'sharedride',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      'expo-localization',
      { supportsRTL: true, supportedLocales: ['en', 'ar'] },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Choose a photo so that people you ride with can recognise you.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY },
    ],
  ],
};

export default config;
