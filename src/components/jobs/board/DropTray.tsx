import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Entrance, Icon } from '@/components/common';
import { RADII, SHADOWS, SPACING } from '@/constants/designTokens';
import { listOtherStages, STAGE_LABELS } from '@/domain/tracking/jobStages';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { JobStage } from '@/types/job.types';

import { STAGE_APPEARANCES } from '../stageAppearance';
import { useDragState } from './BoardContext';
import { DROP_TRAY_HEIGHT } from './boardGeometry';

/** The drop targets that rise while a card of `sourceStage` is held. */
export function DropTray({ sourceStage }: { sourceStage: JobStage }): ReactElement {
  const { colors } = useVitaeTheme();
  const targetStage = useDragState((state) => state.targetStage);

  return (
    <Entrance
      effect="slideUp"
      role="group"
      aria-label="Drop targets"
      style={[styles.tray, { backgroundColor: colors.surface }]}
    >
      {listOtherStages(sourceStage).map((stage) => {
        const isActive = stage === targetStage;
        const { icon, tone } = STAGE_APPEARANCES[stage];
        const targetColors = isActive
          ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
          : { borderColor: colors.outline };
        return (
          <View key={stage} style={[styles.target, isActive && styles.activeTarget, targetColors]}>
            <Icon name={icon} tone={isActive ? 'primary' : tone} />
            <AppText
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {STAGE_LABELS[stage]}
            </AppText>
          </View>
        );
      })}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: DROP_TRAY_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    boxShadow: SHADOWS.sheet,
  },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  activeTarget: { borderWidth: 2, borderStyle: 'solid' },
});
