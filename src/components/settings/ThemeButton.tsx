import type { ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

/** Switches between the light and the dark theme. */
export function ThemeButton(): ReactElement {
  const { setAppearance } = useStoreActions('settingsStore');
  const theme = useVitaeTheme().dark ? 'light' : 'dark';
  return (
    <IconButton
      icon={theme === 'light' ? 'white-balance-sunny' : 'weather-night'}
      label={`Switch to ${theme} theme`}
      onPress={() => setAppearance({ theme })}
    />
  );
}
