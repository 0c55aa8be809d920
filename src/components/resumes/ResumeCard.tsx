import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, ScoreRing, TemplateThumbnail, Touchable } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { getTemplate } from '@/data/templates';
import { formatUpdatedDate, getResumeTitle } from '@/domain/library/resumeList';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useStores';
import type { Resume } from '@/types/resume.types';

import { ResumeMenu } from './ResumeMenu';

/** Below this content width a smaller thumbnail keeps the badges on one line. */
const MIN_FULL_THUMBNAIL_CONTENT_WIDTH = 384;

export const ResumeCard = memo(function ResumeCard({ resume }: { resume: Resume }): ReactElement {
  const { getNow } = useServices();
  const { contentWidth, hasLargeText, isNarrow } = useLayout();
  const template = getTemplate(resume.templateId);
  const { lastScore } = resume;

  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={() => router.navigate(`/resumes/${resume.id}`)} style={styles.content}>
        {!isNarrow && (
          <TemplateThumbnail
            templateId={template.id}
            width={contentWidth < MIN_FULL_THUMBNAIL_CONTENT_WIDTH ? 44 : 60}
          />
        )}
        <View style={styles.details}>
          <AppText variant="title" numberOfLines={hasLargeText ? 4 : 2}>
            {getResumeTitle(resume)}
          </AppText>
          <AppText variant="chip" weight="regular" tone="neutral">
            Updated {formatUpdatedDate(resume.updatedAt, getNow())}
          </AppText>
          <View style={styles.badges}>
            <Badge label={template.name} />
            {template.atsSafe ? (
              <Badge label="ATS-safe" icon="shield-check" tone="green" isPlain />
            ) : (
              <Badge label="Two columns" isPlain />
            )}
          </View>
        </View>
        {typeof lastScore === 'number' && (
          <ScoreRing value={lastScore} label={`ATS score ${lastScore}`} />
        )}
      </Touchable>
      <View style={styles.menu}>
        <ResumeMenu resume={resume} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 42,
  },
  details: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: SPACING.sm,
    marginRight: -SPACING.sm,
  },
  menu: { position: 'absolute', right: 0 },
});
