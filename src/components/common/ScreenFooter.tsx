import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { ActionBar } from './ActionBar';
import { KeyboardStickyView } from './keyboardViews';

/** The action bar of a screen. Reports its height, so that the snackbar stays above it. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useVitaeTheme();
  const { screenMargin } = useLayout();
  const insets = useSafeAreaInsets();
  const { setFooterHeight } = useStoreActions('snackbarStore');
  const [contentHeight, setContentHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(contentHeight);
      return () => setFooterHeight(0);
    }, [contentHeight, setFooterHeight]),
  );

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[
          styles.bar,
          {
            paddingBottom: insets.bottom,
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ]}
      >
        <ActionBar
          style={[styles.content, { paddingHorizontal: screenMargin }]}
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </ActionBar>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  content: { width: '100%', maxWidth: CONTENT_WIDTHS.form },
});
