import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, AppText, Badge, Chip } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { getJobTitle } from '@/domain/tracking/jobLabels';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import type { Job } from '@/types/job.types';

import { STAGE_APPEARANCES } from '../stageAppearance';
import { useMoveActions } from '../useMoveActions';

export function JobHeading({ job }: { job: Job }): ReactElement {
  const moveActions = useMoveActions(job);
  const stageLabel = STAGE_LABELS[job.stage];
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.names}>
          <AppText variant="headline" headingLevel={2} selectable>
            {getJobTitle(job)}
          </AppText>
          {Boolean(job.role && job.company) && (
            <AppText variant="bodyLarge" tone="neutral" selectable>
              {job.company}
            </AppText>
          )}
        </View>
        <ActionMenu
          title="Move this job"
          actions={moveActions}
          renderAnchor={(openMenu) => (
            <Chip
              {...STAGE_APPEARANCES[job.stage]}
              label={stageLabel}
              aria-label={`${stageLabel}, change stage`}
              trailingIcon="menu-down"
              onPress={openMenu}
            />
          )}
        />
      </View>
      {Boolean(job.location || job.salary) && (
        <View style={styles.facts}>
          {job.location ? <Badge isPlain icon="map-marker-outline" label={job.location} /> : null}
          {job.salary ? <Badge isPlain icon="cash" label={job.salary} /> : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  names: { flexGrow: 1, flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, marginTop: SPACING.xs },
});
