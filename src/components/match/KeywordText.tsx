import type { ReactElement } from 'react';

import { AppText } from '@/components/common';
import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import type { JobKeyword } from '@/types/keyword.types';

export interface KeywordTextProps {
  text: string;
  keywords: readonly JobKeyword[];
}

/** `text` with each of `keywords` emphasized. */
export function KeywordText({ text, keywords }: KeywordTextProps): ReactElement {
  const ranges = findKeywordRanges(text, keywords);
  return (
    <AppText>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <AppText key={start} tone="primary" weight="semibold">
          {text.slice(start, end)}
        </AppText>,
      ])}
      {text.slice(ranges[ranges.length - 1]?.end ?? 0)}
    </AppText>
  );
}
