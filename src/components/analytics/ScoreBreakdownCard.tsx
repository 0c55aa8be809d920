import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionMenu, Card, Chip, getScoreTone } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { getTemplate } from '@/data/templates';
import { getResumeTitle } from '@/domain/library/resumeList';
import { CATEGORY_LABELS } from '@/domain/scoring/categoryLabels';
import { collectResumeFacts } from '@/domain/scoring/collectResumeFacts';
import { evaluateResume } from '@/domain/scoring/evaluateResume';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useStores';
import { SCORE_CATEGORIES } from '@/types/report.types';
import type { Resume } from '@/types/resume.types';

import { BarList } from './BarList';
import { RadarChart } from './RadarChart';

/** Below this width the radar's labels would be smaller than 11 dp. */
const MIN_RADAR_CONTENT_WIDTH = 360;

interface ScoreBreakdownCardProps {
  resumes: readonly Resume[];
  defaultResume: Resume;
}

export function ScoreBreakdownCard({
  resumes,
  defaultResume,
}: ScoreBreakdownCardProps): ReactElement {
  const { contentWidth, hasLargeText } = useLayout();
  const { getNow } = useServices();
  const [selectedId, setSelectedId] = useState<string>();
  const resume = resumes.find(({ id }) => id === selectedId) ?? defaultResume;
  const axes = useMemo(() => {
    const { categories } = evaluateResume({
      resume,
      facts: collectResumeFacts(resume),
      template: getTemplate(resume.templateId),
      match: null,
      today: getNow(),
    });
    return SCORE_CATEGORIES.map((category) => ({
      label: CATEGORY_LABELS[category],
      value: categories[category],
    }));
  }, [resume, getNow]);

  const resumeMenu = (
    <ActionMenu
      title="Resume"
      actions={resumes.map((option) => ({
        label: getResumeTitle(option),
        isSelected: option === resume,
        onPress: () => setSelectedId(option.id),
      }))}
      renderAnchor={(openMenu) => (
        <Chip
          label={getResumeTitle(resume)}
          trailingIcon="menu-down"
          onPress={openMenu}
          style={styles.menuChip}
        />
      )}
    />
  );

  return (
    <Card title="Score breakdown" accessory={resumeMenu}>
      {hasLargeText || contentWidth < MIN_RADAR_CONTENT_WIDTH ? (
        <BarList
          rows={axes.map((axis) => ({
            ...axis,
            valueLabel: `${axis.value} of 100`,
            tone: getScoreTone(axis.value),
          }))}
        />
      ) : (
        <RadarChart axes={axes} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  menuChip: { marginVertical: -SPACING.xs },
});
