import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, AppText, Chip, Icon, type IconName } from '@/components/common';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/designTokens';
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
          <AppText
            variant="headline"
            headingLevel={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            selectable
          >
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
          {job.location ? <JobFact icon="map-marker-outline" text={job.location} /> : null}
          {job.salary ? <JobFact icon="cash" text={job.salary} /> : null}
        </View>
      )}
    </View>
  );
}

function JobFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} />
      <AppText variant="chip" tone="neutral" selectable style={styles.factText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  names: { flexGrow: 1, flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, marginTop: SPACING.xs },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  factText: { flexShrink: 1, minWidth: 0 },
});
