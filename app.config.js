const { ios: permissionTexts } = require('./locales/en/system.json');

const BRAND_COLOR = '#2e78b7';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Baret',
  slug: 'baret',
  scheme: 'baret',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en/system.json', tr: './locales/tr/system.json' },
  ios: { bundleIdentifier: 'app.baret.mobile', infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: 'app.baret.mobile',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 112, backgroundColor: '#ffffff', dark: { backgroundColor: '#151718' } },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};
