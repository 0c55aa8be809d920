import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { BulletHint } from '@/domain/editing/findBulletHint';

export interface BulletInputProps extends Pick<
  TextInputProps,
  'aria-label' | 'placeholder' | 'onChangeText' | 'onFocus' | 'onKeyPress'
> {
  ref: Ref<TextInput>;
  text: string;
  markedRanges: BulletHint['ranges'];
}
