import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StorageNotice } from './StorageNotice';

export interface ScreenProps extends ScreenHeaderProps {
  /** `surface` suits a screen of bare form fields. */
  background?: 'background' | 'surface';
  /** Buttons in a bar that stays above the keyboard. Give the main one `flexGrow: 1`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, storage problems and the action bar. */
export function Screen({
  background = 'background',
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useVitaeTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const hasBottomBar = Boolean(footer) || (headerProps.navigation === 'none' && !isWide);
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isWide ? 0 : insets.left,
    paddingBottom: hasBottomBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors[background] }]}>
      <ScreenHeader {...headerProps} />
      <StorageNotice />
      <View style={styles.fill}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
