import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createMarks, MarkedText } from '@/components/writer/MarkedText';
import type { TextRange } from '@/domain/writing/textRanges';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

/** `text` with each of `ranges` tinted and underlined. */
export function WeakPhraseText({
  text,
  ranges,
}: {
  text: string;
  ranges: TextRange[];
}): ReactElement {
  const { orange } = useVitaeTheme().tones;
  const style = [
    styles.mark,
    { backgroundColor: orange.container, textDecorationColor: orange.text },
  ];
  return <MarkedText text={text} marks={createMarks(ranges, style)} />;
}

const styles = StyleSheet.create({
  mark: { textDecorationLine: 'underline' },
});
