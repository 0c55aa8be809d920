import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput, type ViewProps } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, SPACING } from '@/constants/designTokens';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useEditor, useViewValue } from '../scope/useEditor';
import { focusField, revealFocusedField } from './fieldFocus';
import { watchFieldPosition } from './watchFieldPosition';

const HIGHLIGHT_FADE_MS = 800;
/** The space left above a field that is scrolled to, which keeps its card's header in view. */
const SCROLL_MARGIN = 140;

const HIGHLIGHT_FADE = {
  animationName: { from: { opacity: 0.6 }, to: { opacity: 0 } },
  animationDelay: DURATIONS_MS.change,
  animationDuration: HIGHLIGHT_FADE_MS,
  animationFillMode: 'both',
} satisfies CSSAnimationProperties;

interface FieldAnchorProps extends ViewProps {
  /** The path that a `FieldRequest` names this field by. */
  path: string;
  inputRef?: RefObject<TextInput | null>;
}

/** Wraps a field, and focuses, scrolls to and highlights it when the view store requests `path`. */
export function FieldAnchor({
  path,
  inputRef,
  children,
  ...props
}: FieldAnchorProps): ReactElement {
  const { scrollViewRef, contentRef, updateView } = useEditor();
  const { colors } = useVitaeTheme();
  const isMotionReduced = useReducedMotion();
  const containerRef = useRef<View>(null);
  const request = useViewValue(({ fieldRequest }) =>
    fieldRequest?.path === path ? fieldRequest : null,
  );

  useEffect(() => {
    if (!request) return;
    const elements = {
      container: containerRef.current,
      input: inputRef?.current ?? null,
      scrollView: scrollViewRef.current,
    };
    focusField(elements, request.caretIndex);

    return watchFieldPosition(contentRef, containerRef, {
      onChange(fieldY) {
        if (request.caretIndex !== undefined) return revealFocusedField(elements);
        elements.scrollView?.scrollTo({
          y: Math.max(0, fieldY - SCROLL_MARGIN),
          animated: !isMotionReduced,
        });
      },
      onEnd: () => updateView({ fieldRequest: null }),
    });
  }, [contentRef, inputRef, isMotionReduced, request, scrollViewRef, updateView]);

  return (
    <View ref={containerRef} collapsable={false} {...props}>
      {children}
      {request && request.caretIndex === undefined && (
        <Animated.View
          style={[styles.highlight, { backgroundColor: colors.primaryContainer }, HIGHLIGHT_FADE]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    inset: -SPACING.xs,
    borderRadius: RADII.card,
    opacity: 0,
    pointerEvents: 'none',
  },
});
