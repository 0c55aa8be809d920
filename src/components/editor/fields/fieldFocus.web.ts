import type { FieldElements } from './fieldFocus.types';

/** On the web, the ref of a `View` is its DOM element. */
function getElement({ container }: FieldElements): HTMLElement | null {
  return container instanceof HTMLElement ? container : null;
}

/** Does not scroll, because a sortable list positions a new item only after it has measured it. */
export function focusField(elements: FieldElements, caretIndex?: number): void {
  const input = getElement(elements)?.querySelector<HTMLInputElement | HTMLTextAreaElement>(
    'input, textarea',
  );
  input?.focus({ preventScroll: true });
  if (caretIndex !== undefined) input?.setSelectionRange(caretIndex, caretIndex);
}

/** Scrolls no further than needed to show the focused field. */
export function revealFocusedField(elements: FieldElements): void {
  getElement(elements)?.scrollIntoView({ block: 'nearest' });
}
