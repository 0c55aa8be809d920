import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.clearvitae';
const BRAND_COLOR = '#6200EE';

/** Declared by the project template or a library for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-secure-store: biometric authentication.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: push messages, the install referrer and launcher badge counts.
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

/** What the optional account collects, by the names of Apple's privacy manifest. */
const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID', 'OtherUserContent'];

const config: ExpoConfig = {
  name: 'ClearVitae',
  slug: 'clearvitae',
  scheme: 'clearvitae',
  description: 'Build a resume, see how a tracking system reads it, and track your applications.',
  version,
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // An AI endpoint on the user's own network usually has no TLS certificate.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'ClearVitae connects to the AI server that you set up on your network.',
    },
    // CocoaPods adds the required-reason APIs that the native modules declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    // Resumes stay on the device, so Android must not copy them to its cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    ['expo-router', { root: './app', sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 112,
        backgroundColor: '#F7F6FA',
        dark: { backgroundColor: '#1C1B1F' },
      },
    ],
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/icons/notification.png', color: BRAND_COLOR }],
    // The interface is in English, so a right-to-left device language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    // A restore holds the old and the new data at once, and a backup may be 100 MB.
    ['./plugins/withAsyncStorageSize', { sizeMb: 300 }],
  ],
};

export default config;
