import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/common';
import { getTemplate } from '@/data/templates';
import { getResumeTitle } from '@/domain/library/resumeList';
import { useResumeOverview } from '@/hooks/useRecords';

import { TemplateGalleryScreen } from './TemplateGalleryScreen';

export function ResumeTemplatesScreen(): ReactElement {
  const { id: resumeId } = useLocalSearchParams<{ id: string }>();
  const resume = useResumeOverview(resumeId);
  if (!resume) return <MissingRecordScreen kind="resume" />;

  return (
    <TemplateGalleryScreen
      title="Change template"
      subtitle={getResumeTitle(resume)}
      fallbackHref={`/resumes/${resumeId}`}
      selectedTemplateId={getTemplate(resume.templateId).id}
      onPressTemplate={({ id }) =>
        router.push({ pathname: '/templates/[id]', params: { id, resumeId } })
      }
    />
  );
}
