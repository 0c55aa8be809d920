import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon } from '@/components/common';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import type { BulletHint } from '@/domain/editing/findBulletHint';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';

interface FooterText {
  title: string;
  advice: string;
  tone: keyof typeof ICONS;
}

interface BulletFooterProps extends FooterText {
  /** Absent while the bullet has no text to improve. */
  onImprove?: () => void;
}

const ICON_SIZE = 18;
/** Centres the icon under the drag handle. */
const ICON_MARGIN = (TOUCH_TARGET_SIZE - ICON_SIZE) / 2;

const ICONS = {
  red: 'alert-circle-outline',
  orange: 'lightbulb-outline',
  neutral: 'keyboard-return',
} as const;

/** Strings, so that the footer renders only when its text changes. Without `hint` it is a typing tip. */
export function getFooterText(hint: BulletHint | undefined, isBlank: boolean): FooterText {
  if (hint)
    return {
      title: hint.title,
      advice: hint.advice,
      tone: hint.kind === 'tooLong' ? 'red' : 'orange',
    };
  const advice = isBlank
    ? 'Paste a list to add several bullets at once.'
    : 'Press Enter for the next bullet.';
  return { title: '', advice, tone: 'neutral' };
}

/** The hint and the Improve button inside the active bullet. */
export const BulletFooter = memo(function BulletFooter({
  title,
  advice,
  tone,
  onImprove,
}: BulletFooterProps): ReactElement {
  const { hasLargeText } = useLayout();
  // `title` changes with every keystroke, so it is not spoken.
  useAnnouncement(tone === 'red' ? `Bullet too long. ${advice}` : undefined);
  return (
    <View style={styles.footer}>
      <View style={[styles.hint, hasLargeText && styles.fullWidth]}>
        <Icon name={ICONS[tone]} size={ICON_SIZE} tone={tone} />
        <AppText
          variant="caption"
          tone={tone}
          role={tone === 'red' ? 'alert' : undefined}
          style={styles.text}
        >
          {title !== '' && (
            <AppText variant="caption" tone={tone} weight="semibold">
              {title}{' '}
            </AppText>
          )}
          {advice}
        </AppText>
      </View>
      {onImprove && (
        <Button label="Improve" variant="tonal" icon="auto-fix" isCompact onPress={onImprove} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingLeft: ICON_MARGIN,
    paddingRight: SPACING.sm,
    paddingBottom: 2,
    pointerEvents: 'box-none',
  },
  hint: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ICON_MARGIN,
    paddingVertical: SPACING.xs,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
});
