import type { TextInputProps } from 'react-native';

import type { FieldElements } from './fieldFocus.types';

const INPUT_SELECTOR = 'input, textarea';

/** The inputs of a covered screen have no `offsetParent`. */
function focusNextField(): void {
  const inputs = Array.from(document.querySelectorAll<HTMLElement>(INPUT_SELECTOR)).filter(
    (input) => input.offsetParent,
  );
  inputs[inputs.findIndex((input) => input === document.activeElement) + 1]?.focus();
}

/** Makes Enter move the focus to the next field. react-native-web ignores `submitBehavior`. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  blurOnSubmit: false,
  onSubmitEditing: focusNextField,
} satisfies TextInputProps;

/** On the web, the ref of a `View` is its DOM element. */
function getElement({ container }: FieldElements): HTMLElement | null {
  return container instanceof HTMLElement ? container : null;
}

/** Does not scroll, because a sortable list positions a new item only after it has measured it. */
export function focusField(elements: FieldElements, caretIndex?: number): void {
  const input = getElement(elements)?.querySelector<HTMLElement>(INPUT_SELECTOR);
  input?.focus({ preventScroll: true });
  if (!(input instanceof HTMLTextAreaElement)) return;
  const index = caretIndex ?? input.value.length;
  input.setSelectionRange(index, index);
}

/** Scrolls no further than needed to show the focused field. */
export function revealFocusedField(elements: FieldElements): void {
  getElement(elements)?.scrollIntoView({ block: 'nearest' });
}
