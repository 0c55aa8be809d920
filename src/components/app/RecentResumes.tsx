import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText, getScoreTone, TemplateThumbnail, Touchable } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { getResumeTitle, sortResumes } from '@/domain/library/resumeList';
import { useResumeOverview } from '@/hooks/useRecords';
import { useStoreValue } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { selectResumes } from '@/store/recordSelectors';
import type { RecordState } from '@/store/recordStore';

const RECENT_RESUME_COUNT = 5;

function selectRecentIds(state: RecordState): string[] {
  return sortResumes(selectResumes(state), 'updated')
    .slice(0, RECENT_RESUME_COUNT)
    .map(({ id }) => id);
}

export function RecentResumes(): ReactElement | null {
  const { colors } = useVitaeTheme();
  const resumeIds = useStoreValue('recordStore', useShallow(selectRecentIds));
  if (resumeIds.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText
        variant="caption"
        weight="semibold"
        tone="neutral"
        style={[styles.heading, { borderColor: colors.outlineVariant }]}
      >
        Recent resumes
      </AppText>
      {resumeIds.map((resumeId) => (
        <RecentResumeLink key={resumeId} resumeId={resumeId} />
      ))}
    </View>
  );
}

function RecentResumeLink({ resumeId }: { resumeId: string }): ReactElement | null {
  const resume = useResumeOverview(resumeId);
  const href = `/resumes/${resumeId}`;
  const isOpen = `${usePathname()}/`.startsWith(`${href}/`);
  if (!resume) return null;

  function openResume(): void {
    if (router.canDismiss()) router.dismissAll();
    router.push(href);
  }

  return (
    <Touchable role="link" onPress={openResume} style={styles.link}>
      <TemplateThumbnail templateId={resume.templateId} width={22} />
      <AppText
        variant="chip"
        weight={isOpen ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.title}
      >
        {getResumeTitle(resume)}
      </AppText>
      {typeof resume.lastScore === 'number' && (
        <AppText variant="chip" weight="semibold" tone={getScoreTone(resume.lastScore)}>
          {resume.lastScore}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.md },
  heading: {
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
  },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  title: { flex: 1 },
});
