import { createStore, type StoreApi } from 'zustand/vanilla';

export interface OverlayState {
  /** While it is above 0, the screens underneath are hidden from screen readers. */
  openOverlayCount: number;
  /** Returns the function that unregisters the overlay. */
  registerOverlay: () => () => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    openOverlayCount: 0,
    registerOverlay() {
      set({ openOverlayCount: get().openOverlayCount + 1 });
      return () => set({ openOverlayCount: get().openOverlayCount - 1 });
    },
  }));
}
