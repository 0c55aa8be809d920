import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, ScoreRing, TemplateThumbnail } from '@/components/common';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { getResumeTitle } from '@/domain/library/resumeList';
import type { RankedResume } from '@/domain/tailoring/rankResumes';
import { useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';
import { formatCount } from '@/utils/formatCount';

const THUMBNAIL_WIDTH = 48;

export interface RankedResumeCardProps extends RankedResume {
  job: Job;
  isBestMatch: boolean;
}

export function RankedResumeCard({
  resume,
  match,
  job,
  isBestMatch,
}: RankedResumeCardProps): ReactElement {
  const { linkResume } = useStoreActions('jobTrackerStore');
  const title = getResumeTitle(resume);
  const keywordCount = match.matched.length + match.missing.length;
  const hasKeywords = keywordCount > 0;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.summary}>
        <TemplateThumbnail templateId={resume.templateId} width={THUMBNAIL_WIDTH} />
        <View style={styles.text}>
          {isBestMatch && <Badge tone="green" icon="star" label="Best match" />}
          <AppText variant="title" headingLevel={2} numberOfLines={2}>
            {title}
          </AppText>
          {hasKeywords && (
            <AppText variant="chip" weight="regular" tone="neutral">
              {match.matched.length} of {formatCount(keywordCount, 'keyword')}
            </AppText>
          )}
        </View>
        {hasKeywords && (
          <ScoreRing
            value={match.percentage}
            unit="%"
            tone="primary"
            label={`${match.percentage}% job match`}
          />
        )}
      </View>
      {match.missing.length > 0 && (
        <AppText variant="chip" weight="regular" tone="neutral" numberOfLines={2}>
          Missing: {match.missing.map(({ term }) => term).join(', ')}
        </AppText>
      )}
      <View style={styles.actions}>
        {job.resumeId === resume.id ? (
          <Badge tone="primary" icon="link-variant" label="Linked to this job" />
        ) : (
          <Button
            variant="tonal"
            isCompact
            label="Use for this job"
            onPress={() => linkResume(job.id, resume.id)}
          />
        )}
        {hasKeywords && (
          <Button
            variant="text"
            isCompact
            label="See match"
            trailingIcon="arrow-right"
            onPress={() => router.push(`/resumes/${resume.id}/report?jobId=${job.id}`)}
            style={styles.matchButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  actions: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  matchButton: { marginRight: -SPACING.md },
});
