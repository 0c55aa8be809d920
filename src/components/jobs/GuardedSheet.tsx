import { useState, type ReactElement } from 'react';

import { Dialog, Sheet, type SheetProps } from '@/components/common';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

/** A sheet that asks before it closes while it holds unsaved text. */
export function GuardedSheet({
  hasChanges,
  onDismiss,
  ...props
}: SheetProps & { hasChanges: boolean }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  useUnloadWarning(hasChanges);
  return (
    <>
      <Sheet {...props} onDismiss={hasChanges ? () => setIsConfirming(true) : onDismiss} />
      <Dialog
        visible={isConfirming}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        dismissLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={onDismiss}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
