import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { DOCUMENT_KINDS } from '@/data/writing/documentKinds';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { openJobDocument, openJobMatch, openResumeRanking } from '../jobRoutes';
import { DOCUMENT_ICONS } from './documentIcons';

const TILE_DOCUMENT_KINDS = ['coverLetter', 'summary', 'questions', 'skillGap'] as const;
/** Fits the longest word of a label at a font scale of 1. */
const MIN_TILE_WIDTH = 60;
/** The row's width in the narrowest two-column layout. */
const MAX_ROW_WIDTH = 424;

/** The most columns that break no word. Four would leave one tile alone in the second row. */
function getColumnCount(windowWidth: number, fontScale: number): number {
  const rowWidth = Math.min(windowWidth - 2 * SPACING.sm, MAX_ROW_WIDTH);
  return [5, 3].find((count) => rowWidth / count >= MIN_TILE_WIDTH * fontScale) ?? 2;
}

export function JobActionTiles({
  jobId,
  resumeId,
}: {
  jobId: string;
  resumeId: string | undefined;
}): ReactElement {
  return (
    <View style={styles.tiles}>
      <ActionTile
        icon="target"
        label="Match"
        onPress={() => (resumeId ? openJobMatch(jobId, resumeId) : openResumeRanking(jobId))}
      />
      {TILE_DOCUMENT_KINDS.map((kind) => (
        <ActionTile
          key={kind}
          icon={DOCUMENT_ICONS[kind]}
          label={DOCUMENT_KINDS[kind].label}
          onPress={() => openJobDocument(jobId, kind)}
        />
      ))}
    </View>
  );
}

function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  const { colors } = useVitaeTheme();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { width: `${Math.floor(100 / getColumnCount(width, fontScale))}%` }]}
    >
      <View style={[styles.iconBox, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} color={colors.onPrimaryContainer} />
      </View>
      <AppText variant="caption" weight="medium" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
  },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.panel,
  },
  iconBox: {
    width: 56,
    maxWidth: '86%',
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.panel,
  },
  label: { textAlign: 'center' },
});
