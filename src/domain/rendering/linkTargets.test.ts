import { getEmailHref, getPhoneHref, getWebHref } from './linkTargets';

describe('getWebHref', () => {
  it.each([
    ['https://example.com/a?b=1', 'https://example.com/a?b=1'],
    ['http://example.com', 'http://example.com'],
    ['linkedin.com/in/priya', 'https://linkedin.com/in/priya'],
    ['javascript:alert(1)', null],
    ['javascript://example.com/%0aalert(1)', null],
    ['data:text/html,hello', null],
    ['file:///resume.pdf', null],
    ['Portfolio on request', null],
  ])('maps %s to %s', (text, expectedHref) => {
    expect(getWebHref(text)).toBe(expectedHref);
  });
});

describe('getEmailHref', () => {
  it.each([
    ['ana+jobs@example.com', 'mailto:ana+jobs@example.com'],
    ['ana@example.com?subject=hello', null],
    ['ana at example.com', null],
  ])('maps %s to %s', (text, expectedHref) => {
    expect(getEmailHref(text)).toBe(expectedHref);
  });
});

describe('getPhoneHref', () => {
  it.each([
    ['(614) 555-0142', 'tel:6145550142'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['(+34) 655 50 01 42', 'tel:+34655500142'],
    ['614 555 0142 ext. 12', 'tel:6145550142'],
    ['On request', null],
  ])('maps %s to %s', (text, expectedHref) => {
    expect(getPhoneHref(text)).toBe(expectedHref);
  });
});
