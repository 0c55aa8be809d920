import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { describeMatchLocation } from '@/domain/keywords/describeMatchLocation';
import type { MatchedKeyword } from '@/domain/keywords/matchKeywords';
import { useOpenResumeField } from '@/hooks/useOpenResumeField';
import type { Resume } from '@/types/resume.types';

import { KeywordCard } from './KeywordCard';
import { KeywordDialog } from './KeywordDialog';

const COLLAPSED_CHIP_COUNT = 8;

export interface MatchedKeywordsProps {
  resume: Resume;
  jobId: string;
  keywords: readonly MatchedKeyword[];
}

export function MatchedKeywords({ resume, jobId, keywords }: MatchedKeywordsProps): ReactElement {
  const openResumeField = useOpenResumeField();
  const [selected, setSelected] = useState<MatchedKeyword | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <KeywordCard
        title="Matched"
        count={keywords.length}
        hint={
          keywords.length > 0
            ? 'Tap to see where your resume says it.'
            : 'None yet. Use the posting’s words for work you have done.'
        }
        accessory={
          keywords.length > COLLAPSED_CHIP_COUNT && (
            <Button
              variant="text"
              isCompact
              label={isExpanded ? 'Show fewer' : 'Show all'}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.expandButton}
            />
          )
        }
        keywords={isExpanded ? keywords : keywords.slice(0, COLLAPSED_CHIP_COUNT)}
        renderChip={(keyword) => (
          <Chip
            key={keyword.term}
            label={keyword.term}
            aria-label={`${keyword.term}, matched`}
            icon="check"
            tone="green"
            onPress={() => setSelected(keyword)}
          />
        )}
      />
      {selected && (
        <KeywordDialog
          jobId={jobId}
          keyword={selected}
          title={`“${selected.term}” is in your resume`}
          quoteSource={describeMatchLocation(resume, selected.target)}
          quote={selected.excerpt}
          dismissLabel="Close"
          confirmLabel="Go to field"
          onConfirm={() => {
            setSelected(null);
            openResumeField(resume.id, selected.target);
          }}
          onDismiss={() => setSelected(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { marginRight: -SPACING.md, marginVertical: -SPACING.xs },
});
