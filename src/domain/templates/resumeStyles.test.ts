import { getTemplate } from '@/data/templates';

import { getDefaultStyle, parseHexColor, stepTextSize, switchTemplate } from './resumeStyles';

const [meridian, quill] = [getTemplate('meridian'), getTemplate('quill')];
const appearance = {
  templateId: meridian.id,
  style: { ...meridian.defaultStyle, paper: 'letter' as const },
};
const customAppearance = { ...appearance, style: { ...appearance.style, accent: '#123456' } };

test("switching takes the new template's defaults and keeps the paper", () => {
  expect(switchTemplate(appearance, quill)).toEqual({
    templateId: 'quill',
    style: { ...quill.defaultStyle, paper: 'letter' },
  });
});

test('switching keeps a setting that the user changed', () => {
  expect(switchTemplate(customAppearance, quill).style).toMatchObject({
    accent: '#123456',
    font: quill.defaultStyle.font,
  });
});

test('the default style keeps the paper', () => {
  expect(getDefaultStyle(customAppearance)).toEqual(appearance.style);
});

test.each([
  [10, 1, 10.5],
  [10.2, -1, 9.5],
  [12, 1, 12],
  [9, -1, 9],
])('steps %d pt by %d to %d pt', (sizePt, stepCount, expectedSize) => {
  expect(stepTextSize(sizePt, stepCount)).toBe(expectedSize);
});

test.each([
  [' #0a66c2 ', '#0A66C2'],
  ['f80', '#FF8800'],
  ['#12345', null],
  ['red', null],
])('parses the colour %j as %j', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});
