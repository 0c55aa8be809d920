import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { SkillEntry } from '@/types/resume.types';

import { DragHandle } from '../sorting/DragHandle';

/** The space before a chip's outline. It is part of the drag handle's touch target. */
export const CHIP_GAP = SPACING.sm;
const CHIP_INSET = 5;

interface SkillChipProps {
  skill: SkillEntry;
  maxWidth?: number;
  onPress: () => void;
}

export function SkillChip({
  skill: { name, level, hidden },
  maxWidth,
  onPress,
}: SkillChipProps): ReactElement {
  const { colors } = useVitaeTheme();
  const { hasLargeText } = useLayout();
  const label = name.trim() || 'Unnamed';
  return (
    <View style={[styles.chip, { maxWidth }]}>
      <View
        style={[
          styles.shape,
          { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        ]}
      />
      <DragHandle itemKind="skill" />
      <Touchable
        aria-label={[`Edit ${label}`, level, hidden && 'hidden'].filter(Boolean).join(', ')}
        verticalInset={CHIP_INSET}
        style={styles.button}
        onPress={onPress}
      >
        <AppText
          variant="chip"
          tone={hidden ? 'neutral' : 'default'}
          // The web would wrap a label to the space that its chip had before the list positioned it.
          numberOfLines={hasLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
          {Boolean(level) && (
            <AppText variant="chip" weight="regular" tone="neutral">
              {' '}
              · {level}
            </AppText>
          )}
        </AppText>
        {hidden && <Icon name="eye-off-outline" size={16} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center' },
  shape: {
    position: 'absolute',
    top: CHIP_INSET,
    bottom: CHIP_INSET,
    left: CHIP_GAP,
    right: 0,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  button: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
