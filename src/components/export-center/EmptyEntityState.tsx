import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components/common';
import type { EntityName } from '@/domain/tables/tableEntities';

const CONTENT = {
  resumes: {
    icon: 'file-document-outline',
    title: 'No resumes to export',
    message: 'Create or import a resume, then export the list from here.',
    buttonLabel: 'Go to your resumes',
    href: '/',
  },
  jobs: {
    icon: 'briefcase-outline',
    title: 'No jobs to export',
    message: 'Add the jobs that you apply for, then export the list from here.',
    buttonLabel: 'Go to your jobs',
    href: '/jobs',
  },
  reports: {
    icon: 'gauge',
    title: 'No reports to export',
    message: 'A report is saved each time you open a resume’s score.',
    buttonLabel: 'Go to your resumes',
    href: '/',
  },
} as const;

export function EmptyEntityState({ entityName }: { entityName: EntityName }): ReactElement {
  const { icon, title, message, buttonLabel, href } = CONTENT[entityName];
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button variant="tonal" label={buttonLabel} onPress={() => router.dismissTo(href)} />
    </EmptyState>
  );
}
