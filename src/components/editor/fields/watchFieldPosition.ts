import type { RefObject } from 'react';
import type { View } from 'react-native';

const POLL_INTERVAL_MS = 100;
const POLL_COUNT = 11;

interface PositionListener {
  /** `fieldY` is the field's offset from the top of the content. */
  onChange: (fieldY: number) => void;
  onEnd: () => void;
}

/**
 * Reports the field's position, and again whenever it or the content's height changes, for about a
 * second. Nested sortable lists take several frames to position an item and report no end of that.
 * Returns the function that stops watching.
 */
export function watchFieldPosition(
  contentRef: RefObject<View | null>,
  fieldRef: RefObject<View | null>,
  { onChange, onEnd }: PositionListener,
): () => void {
  let pollCount = 0;
  let previous = { fieldY: NaN, contentHeight: NaN };

  function measurePosition(): void {
    contentRef.current?.measureInWindow((_x, contentTop, _width, contentHeight) =>
      fieldRef.current?.measureInWindow((_fieldX, fieldTop) => {
        const fieldY = fieldTop - contentTop;
        const isUnchanged =
          Math.abs(fieldY - previous.fieldY) < 1 &&
          Math.abs(contentHeight - previous.contentHeight) < 1;
        previous = { fieldY, contentHeight };
        if (!isUnchanged) onChange(fieldY);
      }),
    );
  }

  const interval = setInterval(() => {
    if (++pollCount < POLL_COUNT) return measurePosition();
    clearInterval(interval);
    onEnd();
  }, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}
