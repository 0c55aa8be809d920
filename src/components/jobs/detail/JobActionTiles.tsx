import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { DOCUMENT_KINDS } from '@/data/writing/documentKinds';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { openJobDocument, openJobMatch, openResumeRanking } from '../jobRoutes';
import { DOCUMENT_ICONS } from './documentIcons';

const TILE_DOCUMENT_KINDS = ['coverLetter', 'summary', 'questions', 'skillGap'] as const;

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
  const { hasLargeText } = useLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, hasLargeText && styles.wideTile]}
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
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  tile: {
    width: '20%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.panel,
  },
  wideTile: { width: '33%' },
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
