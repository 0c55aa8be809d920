import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import type { ParsedField } from '@/domain/scoring/compareParsedFields';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { ParsedFieldRow } from './ParsedFieldRow';

interface ParsedFieldsCardProps {
  fields: ParsedField[];
  onOpenField: (target: FieldTarget) => void;
}

export function ParsedFieldsCard({ fields, onOpenField }: ParsedFieldsCardProps): ReactElement {
  const { colors } = useVitaeTheme();
  const correctCount = fields.filter(({ status }) => status === 'correct').length;
  return (
    <Card
      title="What a parser found"
      accessory={
        <AppText
          variant="caption"
          tone="neutral"
        >{`${correctCount} of ${fields.length} fields`}</AppText>
      }
      style={styles.card}
    >
      {fields.map((field, index) => (
        <View
          key={field.label}
          style={[index > 0 && styles.divided, { borderColor: colors.outlineVariant }]}
        >
          <ParsedFieldRow field={field} onOpenField={onOpenField} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  divided: { borderTopWidth: 1 },
});
