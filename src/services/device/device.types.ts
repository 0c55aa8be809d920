export type AppActivity = 'foreground' | 'background';

export interface DeviceService {
  /** The ISO 3166-1 alpha-2 code of the device's region, when it has one. */
  getRegionCode: () => string | null;
  /** Returns the function that unsubscribes. */
  subscribeToActivity: (listener: (activity: AppActivity) => void) => () => void;
  playHaptic: (kind: 'lift' | 'drop') => void;
  /** Rejects when the clipboard refuses `text`. */
  copyText: (text: string) => Promise<void>;
  /** Resolves to an empty string when the clipboard is empty or access is refused. */
  readClipboardText: () => Promise<string>;
  openUrl: (url: string) => Promise<void>;
}
