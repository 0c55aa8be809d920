import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.clearvitae';
const BRAND_COLOR = '#6200EE';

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
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    ['expo-notifications', { icon: './assets/icons/notification.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    // A restore holds the old and the new data at once, and a backup may be 100 MB.
    ['./plugins/withAsyncStorageSize', { sizeMb: 300 }],
  ],
};

export default config;
