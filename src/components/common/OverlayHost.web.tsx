import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { OverlayHostProps } from './overlay.types';
import { useOverlayRegistration } from './useOverlayRegistration';

/** Draws above the whole app while mounted. `Modal` traps the focus and restores it afterwards. */
export function OverlayHost({ label, onDismiss, children }: OverlayHostProps): ReactElement {
  const { isCovered } = useOverlayRegistration();
  return (
    <Modal transparent aria-hidden={isCovered} aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
