import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';

import { TYPOGRAPHY } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import type { MarkedInputProps } from './markedInput.types';
import { MarkedText } from './MarkedText';

/** A multiline input that grows with its text and highlights `marks`. */
export function MarkedInput({
  label,
  text,
  marks,
  onChangeText,
  onFocusChange,
}: MarkedInputProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <TextInput
      aria-label={label}
      multiline
      scrollEnabled={false}
      cursorColor={colors.primary}
      onChangeText={onChangeText}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={[styles.input, { color: colors.onSurface }]}
    >
      <Text>
        <MarkedText text={text} marks={marks} />
      </Text>
    </TextInput>
  );
}

const styles = StyleSheet.create({
  input: { ...TYPOGRAPHY.bodyLarge, minHeight: 120, padding: 0, textAlignVertical: 'top' },
});
