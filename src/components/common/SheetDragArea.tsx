import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 40;

/** The top of a sheet, which dismisses it when swiped down. */
export function SheetDragArea({
  onDismiss,
  children,
}: {
  onDismiss: () => void;
  children: ReactNode;
}): ReactElement {
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onDismiss();
    });
  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
