import { createStore, type StoreApi } from 'zustand/vanilla';

export interface OverlayState {
  /** The open sheets, dialogs and menus, topmost last. Screen readers get only the topmost. */
  overlayIds: string[];
  /** Returns the function that unregisters the overlay. */
  registerOverlay: (overlayId: string) => () => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    overlayIds: [],
    registerOverlay(overlayId) {
      set({ overlayIds: [...get().overlayIds, overlayId] });
      return () => set({ overlayIds: get().overlayIds.filter((id) => id !== overlayId) });
    },
  }));
}
