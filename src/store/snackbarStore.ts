import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarState {
  snackbar: { id: number; message: string; action?: SnackbarAction } | null;
  /** The height of a floating button that the snackbar must stay above. */
  floatingButtonHeight: number;
  /** The height of the focused screen's footer, without the safe area. */
  footerHeight: number;
  showSnackbar: (message: string, action?: SnackbarAction) => void;
  dismissSnackbar: () => void;
  setFloatingButtonHeight: (height: number) => void;
  setFooterHeight: (height: number) => void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  let nextId = 0;
  return createStore<SnackbarState>((set) => ({
    snackbar: null,
    floatingButtonHeight: 0,
    footerHeight: 0,
    showSnackbar: (message, action) => set({ snackbar: { id: nextId++, message, action } }),
    dismissSnackbar: () => set({ snackbar: null }),
    setFloatingButtonHeight: (floatingButtonHeight) => set({ floatingButtonHeight }),
    setFooterHeight: (footerHeight) => set({ footerHeight }),
  }));
}
