// The settings that a build reads from its environment are listed in docs/phone-builds.md.
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.CARPOOL_APP_ID ?? 'app.sharedride.carpool';
const BRAND_BLUE = '#208afe';

const PERMISSION_TEXTS = {
  location:
    'Your location finds rides near you. During a trip it is shared with the people on it, until it ends.',
  photos: 'Choose a photo so that people you ride with can recognise you.',
};

const ARABIC = {
  ios: {
    CFBundleDisplayName: 'مشوار مشترك',
    NSLocationWhenInUseUsageDescription:
      'موقعك بيساعدنا نلاقي رحلات قريبة منك. وقت الرحلة بيظهر للي فيها بس، لحد ما تخلص.',
    NSPhotoLibraryUsageDescription: 'صورتك بتساعد اللي معاك في الرحلة يعرفوك.',
  },
  android: { app_name: 'مشوار مشترك' },
};

const config: ExpoConfig = {
  name: 'Shared Ride',
  slug: 'shared-ride-carpool',
  scheme: 'sharedride',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: ARABIC },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // A backup would copy cached trips and saved places off the phone.
    allowBackup: false,
    // Without it, Android 12 and later may hold a reminder back until after departure.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-glyph.png',
      monochromeImage: './assets/icon-glyph.png',
      backgroundImage: './assets/icon-background.png',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-localization',
      { supportsRTL: true, supportedLocales: ['en', 'ar'] },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY },
    ],
    [
      // Sharing starts while the app is open, so it never needs "always".
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_BLUE,
        enableRemoteNotifications: false,
      },
    ],
    'expo-background-task',
    [
      'expo-widgets',
      {
        enableAndroid: true,
        bundleIdentifier: `${APP_ID}.status`,
        groupIdentifier: `group.${APP_ID}`,
      },
    ],
    [
      '@sentry/react-native/expo',
      {
        organization: process.env.SENTRY_ORG,
        project: process.env.SENTRY_PROJECT,
        url: process.env.SENTRY_URL,
        // Otherwise a release build fails for anyone without a Sentry account.
        disableAutoUpload: !process.env.SENTRY_AUTH_TOKEN,
      },
    ],
  ],
};

export default config;
