import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';

import { TYPOGRAPHY } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import type { BulletInputProps } from './bulletInput.types';
import { WeakPhraseText } from './WeakPhraseText';

/**
 * While a word is being composed, Android reports a key after the change that it made. Without this
 * interval, the Backspace that deletes the last character would count as one in a blank bullet.
 */
const LATE_KEY_PRESS_MS = 50;

/** An input that grows with its text. `TextInput` takes either `value` or nested text, not both. */
export function BulletInput({
  text,
  markedRanges,
  onChangeText,
  onKeyPress,
  ...props
}: BulletInputProps): ReactElement {
  const { colors } = useVitaeTheme();
  const lastChangeTime = useRef(0);

  function handleChangeText(newText: string): void {
    lastChangeTime.current = Date.now();
    onChangeText?.(newText);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const isLate =
      Platform.OS === 'android' && Date.now() - lastChangeTime.current < LATE_KEY_PRESS_MS;
    if (!isLate) onKeyPress?.(event);
  }

  const content =
    markedRanges.length > 0
      ? { children: <WeakPhraseText text={text} ranges={markedRanges} /> }
      : { value: text };
  return (
    <TextInput
      {...props}
      {...content}
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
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
