import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common';
import { splitNonBlankLines } from '@/domain/parsing/reviewEdits';
import type { Resume } from '@/types/resume.types';

import { ReviewField } from './ReviewField';

export function SummaryReview({ resume }: { resume: Resume }): ReactElement {
  return (
    <Card title="Introduction">
      <ReviewField
        label="Headline"
        storedText={resume.headline ?? ''}
        applyText={(draft, text) => {
          draft.headline = text.trim();
        }}
      />
      <ReviewField
        label="Links, one on each line"
        storedText={resume.contact.links.join('\n')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        applyText={(draft, text) => {
          draft.contact.links = splitNonBlankLines(text);
        }}
      />
      <ReviewField
        label="Summary"
        storedText={resume.summary}
        multiline
        contentStyle={styles.summary}
        applyText={(draft, text) => {
          draft.summary = text.trim();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 132 } });
