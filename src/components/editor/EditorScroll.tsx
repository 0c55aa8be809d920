import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ScreenScroll } from '@/components/common';
import { SPACING } from '@/constants/designTokens';

import { useEditor } from './scope/useEditor';

/** Keeps the active bullet's hint and the bullet toolbar between the caret and the keyboard. */
const CARET_OFFSET = 128;

/** Counts the returns to this screen on iOS, where a sortable list stops responding until it remounts. */
function useRemountKey(): number {
  const [remountKey, setRemountKey] = useState(0);
  const hasLostFocus = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLostFocus.current && Platform.OS === 'ios') setRemountKey((key) => key + 1);
      return () => {
        hasLostFocus.current = true;
      };
    }, []),
  );
  return remountKey;
}

/** The scroll view that drags and field requests scroll. */
export function EditorScroll({ children }: { children: ReactNode }): ReactElement {
  const { scrollViewRef, contentRef } = useEditor();
  const remountKey = useRemountKey();
  return (
    <ScreenScroll ref={scrollViewRef} bottomOffset={CARET_OFFSET}>
      <View key={remountKey} ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
