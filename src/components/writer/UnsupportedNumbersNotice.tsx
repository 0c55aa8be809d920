import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { Notice } from '@/components/common';
import type { VitaeTheme } from '@/config/theme';
import { joinList } from '@/domain/writing/formatText';
import type { TextRange } from '@/domain/writing/textRanges';

export function getUnsupportedNumberStyle({ tones }: VitaeTheme): TextStyle {
  return {
    color: tones.red.text,
    backgroundColor: tones.red.container,
    textDecorationLine: 'underline',
    textDecorationColor: tones.red.text,
  };
}

/** Names the numbers at `ranges` of `text`, which an AI reply added. */
export function UnsupportedNumbersNotice({
  text,
  ranges,
}: {
  text: string;
  ranges: readonly TextRange[];
}): ReactElement | null {
  const numbers = [...new Set(ranges.map(({ start, end }) => text.slice(start, end)))];
  if (numbers.length === 0) return null;
  return (
    <Notice tone="red">
      {`Not in your own text: ${joinList(numbers)}. Keep ${numbers.length === 1 ? 'this number only if it is' : 'these numbers only if they are'} true.`}
    </Notice>
  );
}
