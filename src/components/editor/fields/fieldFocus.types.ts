import type { TextInput, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** The elements of one field. A field that is only scrolled to has no `input`. */
export interface FieldElements {
  container: View | null;
  input: TextInput | null;
  scrollView: KeyboardAwareScrollViewRef | null;
}
