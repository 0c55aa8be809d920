import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText, Button, Card } from '@/components/common';

/** Replaces `TailorCard` in the report of a copy that is already tailored for the job. */
export function TailoredCopyCard({ resumeId }: { resumeId: string }): ReactElement {
  return (
    <Card title="Tailored for this job">
      <AppText tone="neutral">
        Keywords and fixes go into this copy. Your original stays as it is.
      </AppText>
      <Button
        variant="tonal"
        icon="pencil-outline"
        label="Edit copy"
        onPress={() => router.push(`/resumes/${resumeId}`)}
      />
    </Card>
  );
}
