import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chip, ChipGroup } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { calculateCompleteness } from '@/domain/scoring/calculateCompleteness';
import { useOpenResumeField } from '@/hooks/useOpenResumeField';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useEditor, useResumeValue } from './scope/useEditor';

/** More chips than this would push the form off a phone's screen, so one chip expands the rest. */
const MAX_CHIP_COUNT = 4;

export function CompletenessMeter(): ReactElement {
  const { colors } = useVitaeTheme();
  const { resumeId, getResume } = useEditor();
  const openResumeField = useOpenResumeField();
  const [showsAll, setShowsAll] = useState(false);
  /** One item per check: its label while it fails, and `null` once it passes. */
  const results = useResumeValue((resume) =>
    calculateCompleteness(resume).map(({ label, passed }) => (passed ? null : label)),
  );

  const missingLabels = results.filter((label) => label !== null);
  const passedCount = results.length - missingLabels.length;
  const percentage = Math.round((100 * passedCount) / results.length);
  const shownLabels =
    showsAll || missingLabels.length <= MAX_CHIP_COUNT
      ? missingLabels
      : missingLabels.slice(0, MAX_CHIP_COUNT - 1);

  function openCheck(label: string): void {
    const check = calculateCompleteness(getResume()).find((candidate) => candidate.label === label);
    if (check) openResumeField(resumeId, check.target);
  }

  return (
    <Card style={missingLabels.length > 0 && styles.cardWithChips}>
      <View style={styles.titleRow}>
        <AppText variant="headline">{percentage}%</AppText>
        <AppText weight="medium" style={styles.caption}>
          complete
        </AppText>
        <AppText variant="chip" weight="regular" tone="neutral">
          {passedCount} of {results.length} checks
        </AppText>
      </View>
      <View
        role="progressbar"
        aria-label="Completeness"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.segments}
      >
        {results.map((_label, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < passedCount ? colors.primary : colors.outlineVariant },
            ]}
          />
        ))}
      </View>
      {missingLabels.length > 0 && (
        <View style={styles.chips}>
          <ChipGroup>
            {shownLabels.map((label) => (
              <Chip
                key={label}
                label={label}
                aria-label={`Missing: ${label}`}
                icon="plus"
                tone="orange"
                onPress={() => openCheck(label)}
              />
            ))}
            {shownLabels.length < missingLabels.length && (
              <Chip
                label={`${missingLabels.length - shownLabels.length} more`}
                trailingIcon="chevron-down"
                onPress={() => setShowsAll(true)}
              />
            )}
          </ChipGroup>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithChips: { paddingBottom: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  caption: { flexGrow: 1 },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.full },
  chips: { marginTop: -SPACING.xs },
});
