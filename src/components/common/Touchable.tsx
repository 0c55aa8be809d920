import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { getKeyboardProps } from './getKeyboardProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The distance from the top and bottom of the touch target to the visible shape. */
  verticalInset?: number;
}

/** A pressable area that shows hover and press. Its role is `button` unless `role` is given. */
export function Touchable({
  children,
  style,
  role = 'button',
  verticalInset = 0,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useVitaeTheme();
  const [isHovered, setIsHovered] = useState(false);
  const stateLayer = {
    top: verticalInset,
    bottom: verticalInset,
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
    backgroundColor: colors.onSurface,
  };

  return (
    <Pressable
      role={role}
      {...getKeyboardProps(role)}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...props}
      style={[style, props.disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && !props.disabled && (
            <View style={[styles.stateLayer, stateLayer, pressed && styles.pressed]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.38 },
  stateLayer: { position: 'absolute', left: 0, right: 0, opacity: 0.05, pointerEvents: 'none' },
  pressed: { opacity: 0.12 },
});
