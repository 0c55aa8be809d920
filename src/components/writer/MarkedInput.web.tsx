import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { TYPOGRAPHY } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import type { MarkedInputProps } from './markedInput.types';
import { MarkedText } from './MarkedText';

/** A textarea cannot style a range, so a transparent copy behind it draws `marks` and sets the height. */
export function MarkedInput({
  label,
  text,
  marks,
  onChangeText,
  onFocusChange,
}: MarkedInputProps): ReactElement {
  const { colors } = useVitaeTheme();
  const backgroundMarks = marks.map((mark) => ({
    ...mark,
    style: [mark.style, styles.transparent],
  }));
  return (
    <View>
      <Text aria-hidden selectable={false} style={[styles.copy, styles.transparent]}>
        {/* A trailing line break has no height of its own. */}
        <MarkedText text={`${text}\n`} marks={backgroundMarks} />
      </Text>
      <TextInput
        aria-label={label}
        multiline
        value={text}
        onChangeText={onChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.onSurface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { ...TYPOGRAPHY.bodyLarge, minHeight: 120 },
  input: { ...TYPOGRAPHY.bodyLarge, overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 0 },
  transparent: { color: 'transparent' },
});
