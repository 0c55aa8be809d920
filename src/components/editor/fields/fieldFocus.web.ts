import type { FieldElements } from './fieldFocus.types';

/** On the web, the ref of a `View` is its DOM element. */
function getElement({ container }: FieldElements): HTMLElement | null {
  return container instanceof HTMLElement ? container : null;
}

/** Does not scroll, because a sortable list positions a new item only after it has measured it. */
export function focusField(elements: FieldElements, caretIndex?: number): void {
  const input = getElement(elements)?.querySelector<HTMLElement>('input, textarea');
  input?.focus({ preventScroll: true });
  if (!(input instanceof HTMLTextAreaElement)) return;
  const index = caretIndex ?? input.value.length;
  input.setSelectionRange(index, index);
}

/** Scrolls no further than needed to show the focused field. */
export function revealFocusedField(elements: FieldElements): void {
  getElement(elements)?.scrollIntoView({ block: 'nearest' });
}
