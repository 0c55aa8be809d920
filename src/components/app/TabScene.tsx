import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** On the web a visited tab stays behind the focused one. `inert` takes it out of the tab order. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const webProps = { inert: !useIsFocused() };
  return (
    <View {...webProps} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
