import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { FieldElements } from './fieldFocus.types';

/** Makes Enter move the focus to the next field. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;

export function focusField({ input }: FieldElements, caretIndex?: number): void {
  input?.focus();
  if (caretIndex !== undefined) input?.setSelection(caretIndex, caretIndex);
}

/** Scrolls no further than needed to show the focused field above the keyboard. */
export function revealFocusedField({ scrollView }: FieldElements): void {
  scrollView?.assureFocusedInputVisible?.();
}
