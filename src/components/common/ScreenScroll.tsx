import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_WIDTHS, SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';

import { KeyboardAwareScrollView } from './keyboardViews';

/** Leaves room for the action bar, which sits on top of the keyboard. */
const FOCUSED_FIELD_OFFSET = 104;

export interface ScreenScrollProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  width?: keyof typeof CONTENT_WIDTHS;
}

/** A centred column of cards or fields that keeps the focused field above the keyboard. */
export function ScreenScroll({
  width = 'form',
  children,
  ...props
}: ScreenScrollProps): ReactElement {
  const { screenMargin } = useLayout();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
    >
      <View
        style={[
          styles.column,
          { maxWidth: CONTENT_WIDTHS[width], paddingHorizontal: screenMargin },
        ]}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
