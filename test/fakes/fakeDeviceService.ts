import type { AppActivity, DeviceService } from '@/services/device/device.types';

export interface FakeDeviceService extends DeviceService {
  regionCode: string | null;
  clipboardText: string;
  haptics: string[];
  openedUrls: string[];
  emitActivity: (activity: AppActivity) => void;
}

export function createFakeDeviceService(): FakeDeviceService {
  const listeners = new Set<(activity: AppActivity) => void>();
  const device: FakeDeviceService = {
    regionCode: 'GB',
    clipboardText: '',
    haptics: [],
    openedUrls: [],
    emitActivity: (activity) => listeners.forEach((listener) => listener(activity)),
    getRegionCode: () => device.regionCode,
    subscribeToActivity(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    playHaptic: (kind) => device.haptics.push(kind),
    copyText: async (text) => void (device.clipboardText = text),
    readClipboardText: async () => device.clipboardText,
    openUrl: async (url) => void device.openedUrls.push(url),
  };
  return device;
}
