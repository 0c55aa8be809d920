import type { ResumeLayout } from '@/types/layout.types';

/** Kana, Han and Hangul. They fill the em square, so they need taller lines than Latin text. */
export const CJK_RUN_PATTERN = /([\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+)/;

/** A resume with more runs than this is written in a CJK language; one with fewer quotes terms. */
const MAX_QUOTED_RUN_COUNT = 12;

export function isWrittenInCjk({ sections }: ResumeLayout): boolean {
  const runCount = (JSON.stringify(sections).split(CJK_RUN_PATTERN).length - 1) / 2;
  return runCount > MAX_QUOTED_RUN_COUNT;
}
