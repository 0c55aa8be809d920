import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  AppText,
  Badge,
  Button,
  Card,
  EmptyState,
  IconButton,
  MeterBar,
  Notice,
  Screen,
} from '@/components/common';
import { openJobEditor } from '@/components/jobs/jobRoutes';
import { AddKeywordDialog } from '@/components/match/AddKeywordDialog';
import { KeywordText } from '@/components/match/KeywordText';
import { SPACING } from '@/constants/designTokens';
import {
  describeCoverage,
  findSkillGap,
  formatSkillGap,
  type SkillGapGroup,
} from '@/domain/writing/preparation/findSkillGap';
import type { Job } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';
import type { Resume } from '@/types/resume.types';

import { getWriterHeader } from './getWriterHeader';
import { JobWriterRoute } from './JobWriterRoute';
import { PreparationScreen } from './PreparationScreen';
import { SourceLabel } from './SourceLabel';

function MissingSkillsCard({
  group,
  onAdd,
}: {
  group: SkillGapGroup;
  onAdd: (keyword: JobKeyword) => void;
}): ReactElement {
  const { title, importance, keywords } = group;
  return (
    <Card
      title={title}
      accessory={
        <Badge
          tone={importance === 'required' ? 'red' : 'orange'}
          label={`${keywords.length} missing`}
        />
      }
      isFlush
    >
      {keywords.map((keyword) => (
        <Fragment key={keyword.term}>
          <Divider />
          <View style={styles.skill}>
            <View style={styles.skillText}>
              <AppText variant="label" headingLevel={3}>
                {keyword.term}
              </AppText>
              <KeywordText text={`“${keyword.sentence}”`} keywords={[keyword]} />
            </View>
            <IconButton
              icon="plus"
              tone="primary"
              label={`Add ${keyword.term} to Skills`}
              onPress={() => onAdd(keyword)}
            />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

function SkillGapList({ resume, job }: { resume: Resume; job: Job }): ReactElement {
  const [selectedKeyword, setSelectedKeyword] = useState<JobKeyword>();
  const gap = findSkillGap(resume, job);
  if (gap.keywordCount === 0) {
    return (
      <Screen {...getWriterHeader('skillGap', job)}>
        <EmptyState
          icon="text-box-search-outline"
          title="No skills to compare"
          message="Paste the whole posting, with its requirements, to see what your resume is missing."
        >
          <Button label="Edit job description" onPress={() => openJobEditor(job.id)} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <PreparationScreen
      kind="skillGap"
      resume={resume}
      job={job}
      content={{ source: 'rules', text: formatSkillGap(gap) }}
    >
      <Card title="Skills covered" accessory={<SourceLabel source="rules" />}>
        <AppText tone="neutral">{describeCoverage(gap)}</AppText>
        <MeterBar value={(100 * gap.matchedCount) / gap.keywordCount} tone="primary" />
      </Card>
      {gap.groups.length === 0 && (
        <Notice tone="green" icon="check-circle-outline">
          No gap. Your resume shows every skill found in this posting.
        </Notice>
      )}
      {gap.groups.map((group) => (
        <MissingSkillsCard key={group.importance} group={group} onAdd={setSelectedKeyword} />
      ))}
      {selectedKeyword && (
        <AddKeywordDialog
          resumeId={resume.id}
          jobId={job.id}
          keyword={selectedKeyword}
          onDismiss={() => setSelectedKeyword(undefined)}
        />
      )}
    </PreparationScreen>
  );
}

export function SkillGapScreen(): ReactElement {
  return (
    <JobWriterRoute
      kind="skillGap"
      renderWriter={(resume, job) => <SkillGapList resume={resume} job={job} />}
    />
  );
}

const styles = StyleSheet.create({
  skill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  skillText: { flex: 1, gap: 2, paddingVertical: SPACING.md },
});
