import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Collapsible } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { getSummaryStatus } from '@/domain/editing/cardStatus';
import { formatFieldPath } from '@/domain/editing/fieldPath';

import { ResumeTextField } from '../fields/ResumeTextField';
import { useEditor, useViewValue } from '../scope/useEditor';
import { CardBody } from './CardBody';
import { CardHeader } from './CardHeader';

export function SummaryCard(): ReactElement {
  const { resumeId, updateView } = useEditor();
  const isExpanded = useViewValue((view) => view.isSummaryExpanded);
  return (
    <Card isFlush>
      <CardHeader
        title="Summary"
        icon="text"
        selectStatus={(resume) => getSummaryStatus(resume.summary)}
        isExpanded={isExpanded}
        onToggle={() => updateView({ isSummaryExpanded: !isExpanded })}
      />
      <Collapsible isExpanded={isExpanded}>
        <CardBody>
          <ResumeTextField
            path={formatFieldPath({ kind: 'summary' })}
            label="Summary"
            placeholder="Two or three sentences: your role, your strengths and your best result"
            multiline
            contentStyle={styles.input}
            selectText={(resume) => resume.summary}
            applyText={(draft, text) => {
              draft.summary = text;
            }}
          />
          <Button
            label="Write it for me"
            variant="tonal"
            icon="auto-fix"
            isCompact
            style={styles.writerButton}
            onPress={() => router.push(`/resumes/${resumeId}/summary`)}
          />
        </CardBody>
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 160, lineHeight: 22 },
  writerButton: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
