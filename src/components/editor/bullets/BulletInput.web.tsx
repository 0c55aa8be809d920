import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { TYPOGRAPHY } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import type { BulletInputProps } from './bulletInput.types';
import { WeakPhraseText } from './WeakPhraseText';

/** `contain` confines the layout of a typed character to the textarea. */
const FORM_STYLE: CSSProperties = { position: 'absolute', inset: 0, contain: 'strict' };

/** A textarea neither grows nor marks text, so it covers a transparent copy of its text that does both. */
export function BulletInput({ text, markedRanges, ...props }: BulletInputProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View style={styles.container}>
      <Text aria-hidden selectable={false} style={[styles.text, styles.copy]}>
        <WeakPhraseText text={text || (props.placeholder ?? '')} ranges={markedRanges} />
      </Text>
      {/* At each keystroke Chrome's autofill reads every field of the same form, or all that have none. */}
      <form style={FORM_STYLE}>
        <TextInput
          {...props}
          value={text}
          multiline
          autoComplete="off"
          placeholderTextColor={colors.onSurfaceVariant}
          style={[styles.text, styles.input, { color: colors.onSurface }]}
        />
      </form>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  text: { ...TYPOGRAPHY.body, paddingVertical: 12 },
  copy: { color: 'transparent' },
  // The bullet's border shows the focus.
  input: {
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
