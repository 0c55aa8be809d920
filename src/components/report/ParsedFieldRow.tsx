import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Icon } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import type { ParsedField } from '@/domain/scoring/compareParsedFields';
import { useLayout } from '@/hooks/useLayout';

const ZERO_WIDTH_SPACE = '\u200B';

interface ParsedFieldRowProps {
  field: ParsedField;
  onOpenField: (target: FieldTarget) => void;
}

function ParsedStatus({ status }: Pick<ParsedField, 'status'>): ReactElement {
  if (status !== 'correct') {
    return <Badge label={status === 'missed' ? 'Missed' : 'Misread'} tone="orange" />;
  }
  return (
    <View accessible role="img" aria-label="Read correctly">
      <Icon name="check" size={20} tone="green" />
    </View>
  );
}

/** A label beside the value that the parser read, or above it on a narrow screen. */
export function ParsedFieldRow({ field, onOpenField }: ParsedFieldRowProps): ReactElement {
  const { label, value, status, target } = field;
  const { isNarrow } = useLayout();
  const labelText = (
    <AppText tone="neutral" style={isNarrow ? styles.fill : styles.label}>
      {label}
    </AppText>
  );

  if (status === 'absent') {
    return (
      <View style={isNarrow ? styles.stackedAbsent : styles.row}>
        <View style={styles.row}>{labelText}</View>
        <View style={[styles.absentValue, !isNarrow && styles.fill]}>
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
      </View>
    );
  }

  const valueText = (
    <AppText weight="medium" numberOfLines={3}>
      {/* An email address that is too long for one line breaks before its "@". */}
      {value.replace('@', `${ZERO_WIDTH_SPACE}@`) || '—'}
    </AppText>
  );
  return (
    <View style={styles.padded}>
      <View style={styles.row}>
        {labelText}
        {!isNarrow && <View style={styles.fill}>{valueText}</View>}
        <ParsedStatus status={status} />
      </View>
      {isNarrow && value !== '' && valueText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  padded: { paddingVertical: SPACING.sm },
  stackedAbsent: { paddingTop: SPACING.sm },
  label: { minWidth: 72 },
  fill: { flex: 1 },
  absentValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: { marginRight: -SPACING.md },
});
