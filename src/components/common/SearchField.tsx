import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchFieldProps {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...props }: SearchFieldProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }, style]}>
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, { color: colors.onSurface }]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          size={20}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', borderRadius: RADII.full },
  icon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 52,
    paddingRight: TOUCH_TARGET_SIZE,
    borderRadius: RADII.full,
    fontFamily: TYPOGRAPHY.input.fontFamily,
    fontSize: TYPOGRAPHY.input.fontSize,
  },
  clearButton: { position: 'absolute', right: 0 },
});
