import type { FieldElements } from './fieldFocus.types';

export function focusField({ input }: FieldElements, caretIndex?: number): void {
  input?.focus();
  if (caretIndex !== undefined) input?.setSelection(caretIndex, caretIndex);
}

/** Scrolls no further than needed to show the focused field above the keyboard. */
export function revealFocusedField({ scrollView }: FieldElements): void {
  scrollView?.assureFocusedInputVisible?.();
}
