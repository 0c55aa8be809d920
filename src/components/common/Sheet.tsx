import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, RADII, SHADOWS, SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SHEET_SHAPE } from './shapes';
import { useSheetDrag } from './useSheetDrag';
import { useSheetExit } from './useSheetExit';

export interface SheetProps {
  visible?: boolean;
  title: string;
  onDismiss: () => void;
  /** Drawn in the title row, before the close button. */
  accessory?: ReactNode;
  /** Buttons pinned below the content. */
  footer?: ReactNode;
  /** Without a scrim, a bottom sheet leaves the top of the screen visible. */
  hasScrim?: boolean;
  /** False when `children` is a virtualised list that scrolls by itself. */
  isScrollable?: boolean;
  /** Leaves out the side padding, for list rows. */
  isFlush?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred panel on a wide screen. */
export function Sheet({ visible = true, ...props }: SheetProps): ReactElement | null {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay
      label={props.title}
      onDismiss={props.onDismiss}
      hasScrim={props.hasScrim}
      style={
        isWide ? [styles.centered, { paddingBottom: insets.bottom + SPACING.xl }] : styles.bottom
      }
    >
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onDismiss,
  accessory,
  footer,
  hasScrim = true,
  isScrollable = true,
  isFlush,
  children,
}: SheetProps): ReactElement {
  const { colors } = useVitaeTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const { dragOffset, dragHandlers, getDragDistance } = useSheetDrag(onDismiss);
  const handleLayout = useSheetExit(hasScrim, getDragDistance);
  const contentStyle = [styles.content, isFlush && styles.flushContent];
  const panelStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: isWide ? SPACING.sm : insets.bottom,
  };

  return (
    <Entrance
      effect={isWide ? 'fade' : 'slideUp'}
      offsetY={dragOffset}
      onLayout={handleLayout}
      style={[
        styles.panel,
        isWide && styles.widePanel,
        !isWide && !hasScrim && styles.partialPanel,
        panelStyle,
      ]}
    >
      <View {...(isWide ? undefined : dragHandlers)}>
        {!isWide && <View style={[styles.handle, { backgroundColor: colors.outline }]} />}
        <View style={styles.titleRow}>
          <AppText
            variant="titleLarge"
            headingLevel={2}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {accessory}
          <IconButton icon="close" label="Close" onPress={onDismiss} />
        </View>
      </View>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
          style={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer && <ActionBar style={styles.footer}>{footer}</ActionBar>}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: {
    ...SHEET_SHAPE,
    flexShrink: 1,
    borderTopWidth: 1,
    boxShadow: SHADOWS.sheet,
  },
  partialPanel: { maxHeight: '65%' },
  widePanel: {
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.dragged,
  },
  handle: {
    width: 32,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADII.full,
    opacity: 0.5,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: 2,
  },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  flushContent: { gap: 0, paddingHorizontal: 0 },
  footer: { paddingHorizontal: SPACING.lg },
});
