import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, SwitchRow } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { TEMPLATES } from '@/data/templates';
import type { TemplateFilter } from '@/domain/templates/filterTemplates';

import { FamilyChips } from './FamilyChips';

interface TemplateFiltersProps {
  filter: TemplateFilter;
  matchCount: number;
  onChange: (changes: Partial<TemplateFilter>) => void;
}

export function TemplateFilters({
  filter,
  matchCount,
  onChange,
}: TemplateFiltersProps): ReactElement {
  return (
    <>
      <FamilyChips value={filter.family} onChange={(family) => onChange({ family })} />
      <View style={styles.countRow}>
        <AppText tone="neutral" role="status" aria-live="polite">
          <AppText variant="title" weight="bold">
            {matchCount}
          </AppText>
          {` of ${TEMPLATES.length}`}
        </AppText>
        <SwitchRow
          label="ATS-safe only"
          leading={<Icon name="shield-check" size={18} tone="green" />}
          isOn={filter.isAtsSafeOnly}
          onChange={(isAtsSafeOnly) => onChange({ isAtsSafeOnly })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
