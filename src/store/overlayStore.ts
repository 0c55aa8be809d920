import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ClosedSheet {
  id: string;
  height: number;
  hasScrim: boolean;
}

export interface OverlayState {
  /** The bottom sheet whose exit motion is playing. */
  closedSheet: ClosedSheet | null;
  setClosedSheet: (closedSheet: ClosedSheet | null) => void;
  /** The open sheets, dialogs and menus, topmost last. Screen readers get only the topmost. */
  overlayIds: string[];
  /** Returns the function that unregisters the overlay. */
  registerOverlay: (overlayId: string) => () => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    closedSheet: null,
    setClosedSheet: (closedSheet) => set({ closedSheet }),
    overlayIds: [],
    registerOverlay(overlayId) {
      set({ overlayIds: [...get().overlayIds, overlayId] });
      return () => set({ overlayIds: get().overlayIds.filter((id) => id !== overlayId) });
    },
  }));
}
