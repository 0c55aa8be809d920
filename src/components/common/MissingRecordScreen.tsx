import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const CONTENT = {
  resume: {
    title: 'Resume not found',
    message: 'It was deleted, or it’s on another device.',
    buttonLabel: 'Go to your resumes',
    href: '/',
  },
  job: {
    title: 'Job not found',
    message: 'It was deleted, or it’s on another device.',
    buttonLabel: 'Go to your jobs',
    href: '/jobs',
  },
  page: {
    title: 'Page not found',
    message: 'This link doesn’t lead anywhere in ClearVitae.',
    buttonLabel: 'Go to your resumes',
    href: '/',
  },
} as const;

/** Shown for an unknown route, or the link of a record that does not exist. */
export function MissingRecordScreen({ kind }: { kind: keyof typeof CONTENT }): ReactElement {
  const { title, message, buttonLabel, href } = CONTENT[kind];
  return (
    <Screen title="Not found" fallbackHref={href}>
      <EmptyState icon="file-question-outline" title={title} message={message}>
        <Button label={buttonLabel} onPress={() => router.dismissTo(href)} />
      </EmptyState>
    </Screen>
  );
}
