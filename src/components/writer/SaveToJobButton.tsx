import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';

export interface SaveToJobButtonProps {
  isSaved: boolean;
  onSave: () => void;
  variant?: ButtonProps['variant'];
}

export function SaveToJobButton({ isSaved, onSave, variant }: SaveToJobButtonProps): ReactElement {
  const { showSnackbar } = useStoreActions('snackbarStore');
  const { flushChanges } = useStoreActions('recordStore');
  const icon = isSaved ? 'check-all' : 'check';
  async function saveDocument(): Promise<void> {
    if (!isSaved) onSave();
    // The screen's storage notice reports a failed write.
    if (await flushChanges()) showSnackbar('Saved with this job');
  }
  return (
    <Button
      variant={variant}
      icon={variant === 'tonal' ? undefined : icon}
      label={isSaved ? 'Saved to job' : 'Save to job'}
      onPress={() => void saveDocument()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
