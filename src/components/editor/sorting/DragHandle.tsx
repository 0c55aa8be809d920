import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/common';
import { TOUCH_TARGET_SIZE } from '@/constants/designTokens';

interface DragHandleProps {
  itemKind: 'section' | 'entry' | 'bullet' | 'skill';
}

/** Hidden from screen readers and the keyboard, which use the item's Move up and Move down actions. */
export const DragHandle = memo(function DragHandle({ itemKind }: DragHandleProps): ReactElement {
  return (
    <Sortable.Handle style={styles.container}>
      <View aria-hidden testID={`${itemKind}-drag-handle`} style={styles.handle}>
        <Icon name="drag-vertical" size={itemKind === 'section' ? 24 : 20} />
      </View>
    </Sortable.Handle>
  );
});

const styles = StyleSheet.create({
  // The button beside the handle extends under it, to pad its pressed state.
  container: { zIndex: 1 },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    touchAction: 'none',
  },
});
