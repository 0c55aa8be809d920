import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput, type ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useEditor, useViewValue } from '../scope/useEditor';
import { focusField, revealFocusedField } from './fieldFocus';

/** The time that nested sortable lists need to measure and position a changed item. */
const LAYOUT_DELAY_MS = 200;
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
  const [highlightCount, setHighlightCount] = useState(0);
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

    function scrollToField(): void {
      contentRef.current?.measureInWindow((_contentX, contentY) =>
        elements.container?.measureInWindow((_fieldX, fieldY) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, fieldY - contentY - SCROLL_MARGIN),
            animated: !isMotionReduced,
          }),
        ),
      );
      setHighlightCount((count) => count + 1);
    }

    const timeout = setTimeout(() => {
      if (request.caretIndex === undefined) scrollToField();
      else revealFocusedField(elements);
      updateView({ fieldRequest: null });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [contentRef, inputRef, isMotionReduced, request, scrollViewRef, updateView]);

  return (
    <View ref={containerRef} collapsable={false} {...props}>
      {children}
      {highlightCount > 0 && (
        <Animated.View
          key={highlightCount}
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
