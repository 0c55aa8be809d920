import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { TailoringChange } from '@/domain/tailoring/tailorResume';
import type { JobKeyword } from '@/types/keyword.types';

import { KeywordText } from './KeywordText';

export interface TailoringChangeListProps {
  change: TailoringChange;
  keywords: readonly JobKeyword[];
}

/** The skills or bullets of one list that moved up, each with its old and new position. */
export function TailoringChangeList({ change, keywords }: TailoringChangeListProps): ReactElement {
  return (
    <View style={styles.list}>
      <AppText variant="label" headingLevel={3}>
        {change.label}
      </AppText>
      {change.movedItems.map(({ id, text, previousIndex, index }) => (
        <View key={id} style={styles.row}>
          <View style={styles.position}>
            <Badge tone="green" icon="arrow-up" label={`${previousIndex + 1} to ${index + 1}`} />
          </View>
          <View style={styles.text}>
            <KeywordText text={text} keywords={keywords} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  position: { minWidth: 80, alignItems: 'flex-start' },
  text: { flex: 1 },
});
