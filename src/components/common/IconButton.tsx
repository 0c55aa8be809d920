import type { ReactElement } from 'react';

import type { TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { ROUND_TARGET_SHAPE } from './shapes';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  size?: number;
  tone?: TextTone;
}

export function IconButton({
  icon,
  label,
  size,
  tone,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[ROUND_TARGET_SHAPE, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}
