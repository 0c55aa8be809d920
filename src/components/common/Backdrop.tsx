import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** The area around an overlay. It fills its parent and is hidden from screen readers. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}
