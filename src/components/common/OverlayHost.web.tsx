import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { OverlayHostProps } from './overlay.types';

/** Draws above the whole app while mounted. `Modal` traps the focus and restores it afterwards. */
export function OverlayHost({ label, onDismiss, children }: OverlayHostProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
