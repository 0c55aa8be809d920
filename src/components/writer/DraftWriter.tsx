import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AiConsentSheet } from '@/components/ai/AiConsentSheet';
import { AiRequestStatus } from '@/components/ai/AiRequestStatus';
import { useAiRequest } from '@/components/ai/useAiRequest';
import { Button, EmptyState, IconButton, Notice, Screen, ScreenScroll } from '@/components/common';
import { CoverLetterExportSheet } from '@/components/export/CoverLetterExportSheet';
import { getResumeTitle } from '@/domain/library/resumeList';
import { createDocumentRequest } from '@/domain/writing/ai/createAiRequest';
import { rankEvidence } from '@/domain/writing/drafts/rankEvidence';
import type { DraftKind } from '@/domain/writing/drafts/writeDraftText';
import { useGoBack } from '@/hooks/useGoBack';
import { useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { CopyButton } from './CopyButton';
import { DraftCard } from './DraftCard';
import { DraftToolbar } from './DraftToolbar';
import { getWriterHeader } from './getWriterHeader';
import { MissingDescriptionNotice } from './MissingDescriptionNotice';
import { SaveToJobButton } from './SaveToJobButton';
import { TextPanel } from './TextPanel';
import { useDrafts } from './useDrafts';

export interface DraftWriterProps {
  kind: DraftKind;
  resume: Resume;
  job?: Job;
}

function ExportButton({
  resume,
  job,
  text,
}: {
  resume: Resume;
  job: Job;
  text: string;
}): ReactElement {
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        icon="export-variant"
        label="Export"
        disabled={!text.trim()}
        onPress={() => setIsExporting(true)}
        style={styles.button}
      />
      <CoverLetterExportSheet
        resumeId={resume.id}
        jobId={job.id}
        text={text}
        visible={isExporting}
        onDismiss={() => setIsExporting(false)}
      />
    </>
  );
}

function ApplySummaryButton({
  resume,
  job,
  text,
}: {
  resume: Resume;
  job?: Job;
  text: string;
}): ReactElement {
  const { applySummary } = useStoreActions('writerStore');
  const goBack = useGoBack(`/resumes/${resume.id}`);
  const saveSummary = (): void => {
    applySummary(resume.id, text);
    if (!job) goBack();
  };
  return (
    <Button
      label="Save to resume"
      disabled={!text.trim()}
      onPress={saveSummary}
      style={styles.button}
    />
  );
}

/** The writer of summaries and cover letters. */
export function DraftWriter({ kind, resume, job }: DraftWriterProps): ReactElement {
  const controls = useDrafts(kind, resume, job);
  const { draft, isSaved } = controls;
  const aiControls = useAiRequest((result) => {
    if (result.status === 'success') controls.addDraft(result.text, 'ai');
    // The fallback is an offline draft, unless a fresh one is already on screen.
    else if (isSaved || draft?.source === 'ai') controls.writeAgain();
  });
  const hasCitableBullet = useMemo(
    () => rankEvidence(resume, []).some(({ clause }) => clause),
    [resume],
  );
  const header = job
    ? getWriterHeader(kind, job)
    : { title: 'Summary', subtitle: getResumeTitle(resume), fallbackHref: `/resumes/${resume.id}` };
  const openResume = (): void =>
    job ? router.push(`/resumes/${resume.id}`) : router.dismissTo(`/resumes/${resume.id}`);

  if (!draft) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="text-box-edit-outline"
          title="Nothing to summarise yet"
          message="A summary uses only facts from your resume. Add your experience, education or skills first."
        >
          <Button label="Edit resume" onPress={openResume} />
        </EmptyState>
      </Screen>
    );
  }

  const { text } = draft;
  const previousDraft = controls.drafts[controls.drafts.indexOf(draft) - 1];
  const savedCaption = job ? 'Edits are saved to the job' : 'Saved as a draft';

  return (
    <Screen
      {...header}
      actions={
        <>
          {isSaved && (
            <IconButton
              icon="trash-can-outline"
              label="Delete this draft"
              onPress={controls.deleteDraft}
            />
          )}
          <CopyButton text={text} />
        </>
      }
      footer={
        <>
          {kind === 'coverLetter' && job && <ExportButton resume={resume} job={job} text={text} />}
          {job && (
            <SaveToJobButton
              variant={kind === 'summary' ? 'tonal' : 'filled'}
              isSaved={isSaved}
              onSave={() => controls.saveText(text)}
            />
          )}
          {kind === 'summary' && <ApplySummaryButton resume={resume} job={job} text={text} />}
        </>
      }
    >
      <ScreenScroll>
        <DraftToolbar
          draft={draft}
          controls={controls}
          isAiPending={aiControls.state.status === 'pending'}
          onWriteWithAi={
            aiControls.isAvailable
              ? () => aiControls.startRequest(createDocumentRequest(kind, { resume, job }))
              : undefined
          }
        />
        <AiRequestStatus controls={aiControls} />
        {job && <MissingDescriptionNotice job={job} />}
        {kind === 'summary' && resume.summary.trim() !== '' && resume.summary !== text.trim() && (
          <TextPanel label="Before: in your resume now">{resume.summary}</TextPanel>
        )}
        <DraftCard
          key={draft.id}
          label={`${header.title} text`}
          draft={draft}
          resume={resume}
          job={job}
          caption={isSaved ? savedCaption : 'Tap the text to edit'}
          onChangeText={controls.saveText}
        />
        {draft.source === 'ai' && previousDraft && (
          <TextPanel label="Before: the previous draft">{previousDraft.text}</TextPanel>
        )}
        {kind === 'coverLetter' && !isSaved && (
          <Notice icon="lightbulb-outline">
            Before you send it, read it through and add why you want this job.
          </Notice>
        )}
        {!hasCitableBullet && (
          <Notice icon="lightbulb-outline" action={{ label: 'Edit resume', onPress: openResume }}>
            Add bullets that say what you did, with a number where you can, then write again.
          </Notice>
        )}
      </ScreenScroll>
      <AiConsentSheet controls={aiControls} />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
