import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Card, Notice } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { formatCell } from '@/domain/tables/formatCell';
import { measureColumn } from '@/domain/tables/measureColumn';
import type { Table } from '@/domain/tables/table.types';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { formatCount } from '@/utils/formatCount';

/** The average width of a character of caption text. */
const CHARACTER_WIDTH = 6.6;
const MAX_COLUMN_CHARACTER_COUNT = 22;
/** More than a column shows. A description is not laid out in full. */
const MAX_CELL_TEXT_LENGTH = 120;

function PreviewGrid({ table }: { table: Table }): ReactElement {
  const { colors } = useVitaeTheme();
  const { fontScale } = useWindowDimensions();
  const { columns, rows } = table;
  const cellStyles = columns.map((column, index) => {
    const textLength = Math.max(column.label.length + 1, measureColumn(table, column, index));
    const textWidth = Math.min(MAX_COLUMN_CHARACTER_COUNT, textLength) * CHARACTER_WIDTH;
    return [styles.cell, { width: textWidth * fontScale + SPACING.lg }];
  });
  return (
    <Card isFlush>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
        <View role="table" aria-label="Preview" style={styles.fill}>
          <View role="row" style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
            {columns.map(({ label }, index) => (
              <AppText
                key={label}
                role="columnheader"
                variant="caption"
                weight="semibold"
                numberOfLines={1}
                style={cellStyles[index]}
              >
                {label}
              </AppText>
            ))}
          </View>
          {rows.map((row, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              style={[styles.row, styles.divided, { borderColor: colors.outlineVariant }]}
            >
              {columns.map((column, index) => (
                <AppText
                  key={column.label}
                  role="cell"
                  variant="caption"
                  numberOfLines={1}
                  style={cellStyles[index]}
                >
                  {formatCell(row[index], column).slice(0, MAX_CELL_TEXT_LENGTH)}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

/** `table` holds the first rows of the `totalRowCount` that are exported. */
export function TablePreview({
  table,
  totalRowCount,
}: {
  table: Table;
  totalRowCount: number;
}): ReactElement {
  const totalText = formatCount(totalRowCount, 'row');
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="title" headingLevel={2}>
          Preview
        </AppText>
        <AppText variant="caption" tone="neutral">
          {table.rows.length < totalRowCount
            ? `First ${table.rows.length} of ${totalText}`
            : totalText}
        </AppText>
      </View>
      {table.columns.length > 0 ? (
        <PreviewGrid table={table} />
      ) : (
        <Notice>Tick at least one field to export.</Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingLeft: 14 },
  divided: { borderTopWidth: 1 },
  cell: { flexGrow: 1, paddingRight: SPACING.sm, paddingVertical: 10 },
});
