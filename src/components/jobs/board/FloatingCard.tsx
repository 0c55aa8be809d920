import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADII, SHADOWS, SPACING } from '@/constants/designTokens';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useBoard, useDragState } from './BoardContext';
import { DROP_TRAY_HEIGHT } from './boardGeometry';
import type { DraggedCard } from './dragStore';
import { JobCardContent } from './JobCardContent';

/** The copy of the dragged card that follows the pointer. */
export function FloatingCard({ card }: { card: DraggedCard }): ReactElement {
  const { colors } = useVitaeTheme();
  const { layout, cardWidth, dragOffset } = useBoard();
  const frame = useDragState((state) => state.boardFrame);
  const rotate = useReducedMotion() ? '0deg' : '-2deg';
  const [height, setHeight] = useState(0);
  const position = {
    left: card.origin.x - frame.x,
    top: card.origin.y - frame.y,
    width: cardWidth,
  };
  // The card stops at the tray, so that it does not hide the drop targets.
  const maxBottom =
    layout === 'pages' ? frame.height - DROP_TRAY_HEIGHT + SPACING.lg : frame.height;
  const maxOffsetY = maxBottom - position.top - height;
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragOffset.get().x },
      { translateY: Math.min(dragOffset.get().y, maxOffsetY) },
      { rotate },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.card, position, motion]}
    >
      <JobCardContent {...card} />
      <View style={[styles.outline, { borderColor: colors.primary }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    borderRadius: RADII.card,
    boxShadow: SHADOWS.dragged,
    pointerEvents: 'none',
  },
  outline: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADII.card },
});
