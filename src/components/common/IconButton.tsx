import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/designTokens';

import type { TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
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
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
