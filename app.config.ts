import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'ClearVitae',
  slug: 'clearvitae',
  scheme: 'clearvitae',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { root: './app' }]],
};

export default config;
