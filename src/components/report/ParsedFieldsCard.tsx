import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, Icon } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import type { ParsedField } from '@/domain/scoring/compareParsedFields';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

interface ParsedFieldsCardProps {
  fields: ParsedField[];
  onOpenField: (target: FieldTarget) => void;
}

function ParsedValue({
  field,
  onOpenField,
}: { field: ParsedField } & Pick<ParsedFieldsCardProps, 'onOpenField'>): ReactElement {
  const { label, value, status, target } = field;
  if (status === 'absent') {
    return (
      <View style={[styles.value, styles.wrapping]}>
        <Badge label="Not found" tone="red" icon="alert-circle-outline" />
        <Button
          isCompact
          variant="text"
          label="Go to field"
          aria-label={`Go to field: ${label}`}
          onPress={() => onOpenField(target)}
          style={styles.button}
        />
      </View>
    );
  }
  return (
    <View style={styles.value}>
      <View style={styles.valueText}>
        <AppText weight="medium" numberOfLines={3}>
          {value || '—'}
        </AppText>
      </View>
      {status === 'correct' ? (
        <Icon name="check" size={20} tone="green" />
      ) : (
        <Badge label={status === 'missed' ? 'Missed' : 'Misread'} tone="orange" />
      )}
    </View>
  );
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
          style={[styles.row, index > 0 && styles.divided, { borderColor: colors.outlineVariant }]}
        >
          <AppText tone="neutral" style={styles.label}>
            {field.label}
          </AppText>
          <ParsedValue field={field} onOpenField={onOpenField} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  divided: { borderTopWidth: 1 },
  label: { minWidth: 72 },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  wrapping: { flexWrap: 'wrap', columnGap: 0 },
  valueText: { flex: 1, marginVertical: SPACING.sm },
  button: { marginRight: -SPACING.md },
});
