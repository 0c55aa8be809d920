import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Screen, ScreenScroll, SegmentedControl } from '@/components/common';
import { useServices, useStoreActions } from '@/hooks/useStores';
import type { Draft } from '@/store/writerStore';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { CopyButton } from './CopyButton';
import { getWriterHeader } from './getWriterHeader';
import { SavedTextCard } from './SavedTextCard';
import { SaveToJobButton } from './SaveToJobButton';
import { useJobDocuments } from './useJobDocuments';

const VERSION_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'saved', label: 'Saved copy' },
] as const;

export interface PreparationScreenProps {
  kind: 'questions' | 'skillGap';
  resume: Resume;
  job: Job;
  /** `children` as text, for the clipboard and the saved document. */
  content: Pick<Draft, 'text' | 'source'>;
  children: ReactNode;
}

/** The frame of a list that follows the resume as it changes, with one saved copy per job. */
export function PreparationScreen({
  kind,
  resume,
  job,
  content,
  children,
}: PreparationScreenProps): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId?: string }>();
  const { createId, getNow } = useServices();
  const { saveDraft } = useStoreActions('writerStore');
  const savedDocument = useJobDocuments(job.id, kind).pop();
  const [version, setVersion] = useState<'current' | 'saved'>(documentId ? 'saved' : 'current');
  const differentDocument = savedDocument?.text === content.text ? undefined : savedDocument;
  const shownDocument = version === 'saved' ? differentDocument : undefined;

  const saveContent = (): void =>
    saveDraft(
      { kind, resumeId: resume.id, jobId: job.id },
      { ...content, id: savedDocument?.id ?? createId(), createdAt: getNow().toISOString() },
    );

  return (
    <Screen
      {...getWriterHeader(kind, job)}
      actions={<CopyButton text={(shownDocument ?? content).text} />}
      footer={
        <SaveToJobButton
          isSaved={savedDocument !== undefined && (!differentDocument || version === 'saved')}
          onSave={saveContent}
        />
      }
    >
      <ScreenScroll>
        {differentDocument && (
          <SegmentedControl
            label="Version"
            options={VERSION_OPTIONS}
            value={version}
            onChange={setVersion}
          />
        )}
        {shownDocument ? <SavedTextCard title="Saved copy" draft={shownDocument} /> : children}
      </ScreenScroll>
    </Screen>
  );
}
