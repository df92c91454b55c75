const { version } = require('./package.json');
const { firebaseFiles, usesFirebase } = require('./tools/firebaseFiles');
const permissionTexts = require('./assets/locales/en.json').ios;

const appId = process.env.APP_ID ?? 'com.example.artjobs';

const firebasePlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase's Swift packages link only into dynamic frameworks.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Art Jobs',
  slug: 'art-jobs',
  version,
  scheme: 'artjobs',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', 'zh-Hans': './assets/locales/zh-Hans.json' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563EB' },
    // A backup would carry the session's tokens off the phone.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: '#F9FAFB',
        dark: { backgroundColor: '#0B1120' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    'expo-localization',
    ...(usesFirebase ? firebasePlugins : []),
  ],
  extra: {
    crashlytics: usesFirebase,
    serverUrl: process.env.APP_SERVER_URL,
    developmentPort: process.env.APP_DEVELOPMENT_PORT,
  },
};
