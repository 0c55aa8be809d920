import type { TextMark } from './MarkedText';

export interface MarkedInputProps {
  label: string;
  text: string;
  marks: readonly TextMark[];
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}
