import type { ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { useServices, useStoreActions } from '@/hooks/useStores';

export function CopyButton({ text }: { text: string }): ReactElement {
  const { device } = useServices();
  const { showSnackbar } = useStoreActions('snackbarStore');
  const copyText = (): void => {
    device.copyText(text).then(
      () => showSnackbar('Copied'),
      () => showSnackbar('The text couldn’t be copied'),
    );
  };
  return <IconButton icon="content-copy" label="Copy text" onPress={copyText} />;
}
