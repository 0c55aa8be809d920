import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText, Card } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import { getJobKeywords } from '@/domain/keywords/matchJob';
import { countWords } from '@/domain/scoring/countWords';
import { formatResumeForAi } from '@/domain/writing/ai/createAiRequest';
import { findUnsupportedNumbers } from '@/domain/writing/textRanges';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Draft } from '@/store/writerStore';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

import { MarkedInput } from './MarkedInput';
import { createMarks } from './MarkedText';
import { getUnsupportedNumberStyle, UnsupportedNumbersNotice } from './UnsupportedNumbersNotice';

export interface DraftCardProps {
  label: string;
  draft: Draft;
  resume: Resume;
  job: Job | undefined;
  /** Says where the draft is kept, or how to edit it. */
  caption: string;
  onChangeText: (text: string) => void;
}

export function DraftCard({
  label,
  draft: { text, source },
  resume,
  job,
  caption,
  onChangeText,
}: DraftCardProps): ReactElement {
  const theme = useVitaeTheme();
  const { colors } = theme;
  const [isFocused, setIsFocused] = useState(false);
  const keywordRanges = job ? findKeywordRanges(text, getJobKeywords(job).active) : [];
  const keywordCount = new Set(keywordRanges.map(({ keyword }) => keyword)).size;
  // The posting's description is no source: "five years required" does not make five years true.
  const unsupportedNumbers =
    source === 'ai'
      ? findUnsupportedNumbers(
          text,
          [formatResumeForAi(resume), job?.role, job?.company].join('\n'),
        )
      : [];
  const marks = [
    ...createMarks(keywordRanges, {
      color: colors.onPrimaryContainer,
      backgroundColor: colors.primaryContainer,
    }),
    ...createMarks(unsupportedNumbers, getUnsupportedNumberStyle(theme)),
  ];

  return (
    <>
      <UnsupportedNumbersNotice text={text} ranges={unsupportedNumbers} />
      <Card style={[styles.card, isFocused && { borderColor: colors.primary }]}>
        <MarkedInput
          label={label}
          text={text}
          marks={marks}
          onChangeText={onChangeText}
          onFocusChange={setIsFocused}
        />
        <Divider />
        <View style={styles.footer}>
          <View style={styles.legend}>
            {keywordCount > 0 && (
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
                ]}
              />
            )}
            <AppText variant="caption" tone="neutral">
              {keywordCount > 0
                ? `${formatCount(keywordCount, 'job keyword')} used`
                : formatCount(countWords(text), 'word')}
            </AppText>
          </View>
          <AppText variant="caption" tone="neutral">
            {caption}
          </AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: RADII.thumbnail },
});
