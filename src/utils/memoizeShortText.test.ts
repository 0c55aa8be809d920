import { MAX_CACHE_SIZE, MAX_CACHED_TEXT_LENGTH, memoizeShortText } from './memoizeShortText';

describe('memoizeShortText', () => {
  it('computes the result of a repeated text once', () => {
    const getBox = memoizeShortText((text) => ({ text }));
    expect(getBox('weld')).toBe(getBox('weld'));
    expect(getBox('braze')).toEqual({ text: 'braze' });
  });

  it('does not retain a long text', () => {
    const getBox = memoizeShortText((text) => ({ text }));
    const longText = 'a'.repeat(MAX_CACHED_TEXT_LENGTH + 1);
    expect(getBox(longText)).not.toBe(getBox(longText));
  });

  it('computes a result again after clearCache', () => {
    const getBox = memoizeShortText((text) => ({ text }));
    const firstBox = getBox('weld');
    getBox.clearCache();
    expect(getBox('weld')).not.toBe(firstBox);
  });

  it('evicts its results when the cache is full', () => {
    const getBox = memoizeShortText((text) => ({ text }));
    const firstBox = getBox('weld');
    for (let index = 0; index < MAX_CACHE_SIZE; index++) getBox(String(index));
    expect(getBox('weld')).not.toBe(firstBox);
  });
});
