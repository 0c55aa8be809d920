require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
// Expo Router's test library swaps Reanimated for this module, which lacks the CSS animations.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
