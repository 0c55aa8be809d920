import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { TYPOGRAPHY } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import type { BulletInputProps } from './bulletInput.types';
import { WeakPhraseText } from './WeakPhraseText';

/** An input that grows with its text. `TextInput` takes either `value` or nested text, not both. */
export function BulletInput({ text, markedRanges, ...props }: BulletInputProps): ReactElement {
  const { colors } = useVitaeTheme();
  const content =
    markedRanges.length > 0
      ? { children: <WeakPhraseText text={text} ranges={markedRanges} /> }
      : { value: text };
  return (
    <TextInput
      {...props}
      {...content}
      multiline
      scrollEnabled={false}
      cursorColor={colors.primary}
      placeholderTextColor={colors.onSurfaceVariant}
      style={[styles.input, { color: colors.onSurface }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    paddingHorizontal: 0,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
});
