import { useTheme } from 'react-native-paper';

import type { VitaeTheme } from '@/config/theme';

export function useVitaeTheme(): VitaeTheme {
  return useTheme<VitaeTheme>();
}
