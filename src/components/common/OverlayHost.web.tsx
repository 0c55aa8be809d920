import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { useBrowserBack } from '@/hooks/useBrowserBack';

import type { OverlayHostProps } from './overlay.types';
import { useOverlayRegistration } from './useOverlayRegistration';

/** Draws above the whole app while mounted. `Modal` traps the focus and restores it afterwards. */
export function OverlayHost({ label, onDismiss, children }: OverlayHostProps): ReactElement {
  const { isCovered } = useOverlayRegistration();
  useBrowserBack(!isCovered, onDismiss);

  // `Modal` records the element to restore after an `autoFocus` field has taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );

  return (
    <Modal transparent aria-hidden={isCovered} aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
