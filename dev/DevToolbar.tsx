import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { BRAND_COLORS } from '@/constants/palettes';
import type { Stores } from '@/store/createStores';

import { listDevActions } from './devActions';

/** Offers the development stand-ins below the app, until it is hidden. */
export function DevToolbar({ stores }: { stores: Stores }): ReactElement | null {
  const [isHidden, setIsHidden] = useState(false);
  if (isHidden) return null;
  const actions = [{ label: 'Hide', run: () => setIsHidden(true) }, ...listDevActions(stores)];

  return (
    <ScrollView horizontal role="toolbar" aria-label="Development tools" style={styles.toolbar}>
      {actions.map(({ label, run }) => (
        <Pressable key={label} role="button" onPress={run} style={styles.button}>
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexGrow: 0,
    flexShrink: 0,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: BRAND_COLORS.ink,
  },
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 14 },
  label: { color: BRAND_COLORS.teal, fontSize: 13 },
});
