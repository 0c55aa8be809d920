import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PanResponder, View } from 'react-native';

const DISMISS_DISTANCE = 40;

/** The top of a sheet, which dismisses it when swiped down. */
export function SheetDragArea({
  onDismiss,
  children,
}: {
  onDismiss: () => void;
  children: ReactNode;
}): ReactElement {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_event, { dy }) => dy > DISMISS_DISTANCE && onDismiss(),
      }),
    [onDismiss],
  );
  return <View {...panHandlers}>{children}</View>;
}
