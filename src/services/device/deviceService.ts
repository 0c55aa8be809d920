import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { DeviceService } from './device.types';

export function createDeviceService(): DeviceService {
  return {
    getRegionCode: () => getLocales()[0].regionCode,
    subscribeToActivity(listener) {
      // iOS reports `inactive` in the app switcher, from which the app can be killed without notice.
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active' ? 'foreground' : 'background'),
      );
      return () => subscription.remove();
    },
    playHaptic(kind) {
      // A device without a vibration motor rejects; the action itself has succeeded.
      impactAsync(kind === 'lift' ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light).catch(
        () => undefined,
      );
    },
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false.');
    },
    readClipboardText: () => getStringAsync().catch(() => ''),
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
