import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, DiscardChangesGuard, Screen, ScreenScroll } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';
import { type ImportReview, PASTED_TEXT_NAME, countUnplacedNotes } from '@/store/importStore';
import { RESUME_LIMIT_MESSAGE } from '@/store/resumeLibraryStore';
import { formatCount } from '@/utils/formatCount';

import { ContactReview } from './ContactReview';
import { NotesCard } from './NotesCard';
import { SectionReview } from './SectionReview';
import { SectionCountsCard } from './SectionCountsCard';
import { SummaryReview } from './SummaryReview';

export function ReviewScreen({ review }: { review: ImportReview }): ReactElement {
  const { confirmImport } = useStoreActions('importStore');
  const sourceName = useStoreValue('importStore', (state) => state.sourceName);
  const goBack = useGoBack();
  const [isExpanded, setIsExpanded] = useState(false);
  // Hundreds of entries render without blocking the screen.
  const showsAllEntries = useDeferredValue(isExpanded);
  /** Undefined before Confirm, and null when the resume limit refused it. */
  const [savedResumeId, setSavedResumeId] = useState<string | null>();
  const { resume, notes, placements, doubtfulPaths } = review;
  const unplacedCount = countUnplacedNotes(review);
  useAnnouncement(savedResumeId === null ? RESUME_LIMIT_MESSAGE : undefined);

  useEffect(() => {
    if (savedResumeId) router.replace(`/resumes/${savedResumeId}/report`);
  }, [savedResumeId]);

  const footer = (
    <>
      {savedResumeId === null && (
        <AppText tone="red" role="alert" style={styles.footerMessage}>
          {RESUME_LIMIT_MESSAGE}
        </AppText>
      )}
      {unplacedCount > 0 && (
        <AppText variant="caption" tone="orange" aria-live="polite" style={styles.footerMessage}>
          {`Place or discard ${formatCount(unplacedCount, 'note')} to continue`}
        </AppText>
      )}
      <Button label="Cancel" variant="text" onPress={goBack} />
      <Button
        label="Confirm"
        icon="check"
        disabled={unplacedCount > 0}
        isLoading={Boolean(savedResumeId)}
        style={styles.mainAction}
        onPress={() => setSavedResumeId(confirmImport())}
      />
    </>
  );

  return (
    <Screen
      title="Review import"
      subtitle={`${sourceName} · nothing is saved yet`}
      navigation="close"
      footer={footer}
    >
      <DiscardChangesGuard
        hasChanges={(review.hasChanges || sourceName === PASTED_TEXT_NAME) && !savedResumeId}
        title="Discard this import?"
        message="Nothing has been saved yet."
      />
      <ScreenScroll>
        <ContactReview contact={resume.contact} doubtfulPaths={doubtfulPaths} />
        {notes.length > 0 && <NotesCard notes={notes} placements={placements} />}
        <SectionCountsCard
          sections={resume.sections}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && <SummaryReview resume={resume} />}
        {resume.sections.map((section) => (
          <SectionReview
            key={section.id}
            section={section}
            doubtfulPaths={doubtfulPaths}
            showsAllEntries={showsAllEntries}
          />
        ))}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
  footerMessage: { width: '100%', textAlign: 'center' },
});
