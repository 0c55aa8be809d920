import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { formatJobPreview } from '@/domain/tracking/jobLabels';
import type { Job } from '@/types/job.types';

import { openJobEditor } from '../jobRoutes';

export function DescriptionSection({ job }: { job: Job }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const rowProps = { title: 'Description and notes', icon: 'text-box-outline' } as const;
  if (!job.description && !job.notes) {
    return (
      <ListRow
        {...rowProps}
        description="Paste the posting or add notes"
        onPress={() => openJobEditor(job.id)}
      />
    );
  }

  return (
    <>
      <ListRow
        {...rowProps}
        description={isExpanded ? undefined : formatJobPreview(job)}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.content}>
          <TextBlock label="Notes" text={job.notes} />
          <TextBlock label="Job description" text={job.description} />
        </View>
      )}
    </>
  );
}

function TextBlock({ label, text }: { label: string; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.block}>
      <AppText variant="caption" weight="semibold" tone="neutral">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  block: { gap: SPACING.xs },
});
