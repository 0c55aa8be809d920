import { useEffect, useId } from 'react';

import { useStoreActions, useStoreValue } from '@/hooks/useStores';

/** Registers the calling overlay while it is mounted. `isCovered` is true under a later overlay. */
export function useOverlayRegistration(): { isCovered: boolean } {
  const overlayId = useId();
  const { registerOverlay } = useStoreActions('overlayStore');
  useEffect(() => registerOverlay(overlayId), [overlayId, registerOverlay]);
  const isCovered = useStoreValue('overlayStore', ({ overlayIds }) =>
    overlayIds.slice(0, -1).includes(overlayId),
  );
  return { isCovered };
}
