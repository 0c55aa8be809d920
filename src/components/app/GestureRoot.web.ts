// On the web, gestures need no root view, so the library loads with the screens that use it.
export { View as GestureRoot } from 'react-native';
