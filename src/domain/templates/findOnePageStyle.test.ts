import type { ResumeStyle } from '@/types/resume.types';
import { buildResume } from '@test/fixtures/builders';

import { findOnePageStyle } from './findOnePageStyle';

const { style } = buildResume();
const LINE_HEIGHTS = { compact: 1.2, normal: 1.4, relaxed: 1.6 };

function createPageCounter(lineCount: number) {
  return jest.fn(async ({ sizePt, spacing }: ResumeStyle) =>
    Math.ceil((lineCount * sizePt * LINE_HEIGHTS[spacing]) / 750),
  );
}

test('gives a short resume the largest text and widest spacing', async () => {
  expect(await findOnePageStyle(style, createPageCounter(10))).toEqual({
    ...style,
    sizePt: 12,
    spacing: 'relaxed',
  });
});

test('reduces the spacing before the text size', async () => {
  expect(await findOnePageStyle(style, createPageCounter(55))).toMatchObject({
    sizePt: 11,
    spacing: 'compact',
  });
});

test('returns null after one measurement when the tightest style overflows', async () => {
  const countPages = createPageCounter(200);
  expect(await findOnePageStyle(style, countPages)).toBeNull();
  expect(countPages).toHaveBeenCalledTimes(1);
});
