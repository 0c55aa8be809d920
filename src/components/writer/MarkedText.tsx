import type { ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';

import type { TextRange } from '@/domain/writing/textRanges';

export interface TextMark extends TextRange {
  style: StyleProp<TextStyle>;
}

export function createMarks(ranges: readonly TextRange[], style: StyleProp<TextStyle>): TextMark[] {
  return ranges.map(({ start, end }) => ({ start, end, style }));
}

/** The children of a `Text` or `TextInput`. Where `marks` overlap, the later one takes priority. */
export function MarkedText({
  text,
  marks,
}: {
  text: string;
  marks: readonly TextMark[];
}): ReactElement {
  const boundaries = [...new Set([0, ...marks.flatMap(({ start, end }) => [start, end])])].sort(
    (left, right) => left - right,
  );
  return (
    <>
      {boundaries.map((start, index) => (
        <Text
          key={start}
          style={marks
            .filter((mark) => mark.start <= start && start < mark.end)
            .map(({ style }) => style)}
        >
          {text.slice(start, boundaries[index + 1])}
        </Text>
      ))}
    </>
  );
}
