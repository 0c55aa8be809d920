import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { RADII, SHADOWS } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useBoard, useDragState } from './BoardContext';
import type { DraggedCard } from './dragStore';
import { JobCardContent } from './JobCardContent';

/** The copy of the dragged card that follows the pointer. */
export function FloatingCard({ card }: { card: DraggedCard }): ReactElement {
  const { colors } = useVitaeTheme();
  const { cardWidth, dragOffset } = useBoard();
  const frame = useDragState((state) => state.boardFrame);
  const rotate = useReducedMotion() ? '0deg' : '-2deg';
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: dragOffset.get().x }, { translateY: dragOffset.get().y }, { rotate }],
  }));
  const position = {
    left: card.origin.x - frame.x,
    top: card.origin.y - frame.y,
    width: cardWidth,
  };

  return (
    <Animated.View aria-hidden style={[styles.card, position, motion]}>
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
