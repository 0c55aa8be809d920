import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { useStoreValue } from '@/hooks/useStores';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

import { Dialog } from './Dialog';

export interface DiscardChangesGuardProps {
  /** Set it to false, and navigate in an effect, to leave after saving. */
  hasChanges: boolean;
  title?: string;
  message?: string;
}

/** Asks before a back button, back gesture or link closes a screen that holds unsaved text. */
export function DiscardChangesGuard({
  hasChanges,
  title = 'Discard your changes?',
  message = 'What you typed here hasn’t been saved.',
}: DiscardChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const hasOpenOverlay = useStoreValue('overlayStore', (state) => state.overlayIds.length > 0);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useBrowserBack(hasChanges && !hasOpenOverlay, router.back);
  useUnloadWarning(hasChanges);

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      visible={blockedAction !== undefined}
      title={title}
      message={message}
      dismissLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
