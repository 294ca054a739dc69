const { ios: permissionTexts } = require('./locales/en/system.json');

const BRAND_COLOR = '#2e78b7';

// The template and libraries declare these. The system photo picker needs no permission.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // From expo-notifications' dependencies: remote push, the install referrer, and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Baret',
  slug: 'baret',
  scheme: 'baret',
  version: '0.3.0',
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutAndroidBackup',
    './plugins/withoutPushEntitlement',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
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
