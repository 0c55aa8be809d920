import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Dialog,
  Notice,
  Screen,
  ScreenScroll,
  SegmentedControl,
} from '@/components/common';
import { PRINT_DIALOG_DESCRIPTION } from '@/components/export/exportFormatOptions';
import { CONTENT_WIDTHS, SPACING } from '@/constants/designTokens';
import { ENTITY_NAMES, TABLE_ENTITIES, type EntityName } from '@/domain/tables/tableEntities';
import { TABLE_FORMAT_LABELS, type TableFormat } from '@/domain/tables/tableFormats';
import { useLayout } from '@/hooks/useLayout';
import { useFocusedRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useStores';
import { formatCount } from '@/utils/formatCount';

import { EmptyEntityState } from './EmptyEntityState';
import { FieldPicker } from './FieldPicker';
import { FormatPicker } from './FormatPicker';
import { TablePreview } from './TablePreview';
import { useTableExport } from './useTableExport';

const PREVIEW_ROW_COUNT = 3;
const ENTITY_OPTIONS = ENTITY_NAMES.map((name) => ({
  value: name,
  label: TABLE_ENTITIES[name].title,
}));

export function ExportCenterScreen(): ReactElement {
  const records = useFocusedRecords((state) => state.records);
  const { print } = useServices();
  const { screenMargin } = useLayout();
  const { isExporting, errorMessage, startExport, pendingExport, cancelPendingExport, clearError } =
    useTableExport();
  const [entityName, setEntityName] = useState<EntityName>('resumes');
  const [format, setFormat] = useState<TableFormat>('csv');
  const [labelsByEntity, setLabelsByEntity] = useState<Partial<Record<EntityName, string[]>>>({});
  const entity = TABLE_ENTITIES[entityName];
  const selectedLabels = labelsByEntity[entityName] ?? entity.defaultLabels;
  const rowCount = entity.countRows(records);

  const footer = rowCount > 0 && (
    <View style={styles.footer}>
      {errorMessage && <Notice tone="red">{errorMessage}</Notice>}
      <Button
        icon="export-variant"
        label={`Export ${formatCount(rowCount, entity.noun)} as ${TABLE_FORMAT_LABELS[format]}`}
        disabled={selectedLabels.length === 0}
        isLoading={isExporting}
        onPress={() => startExport(entity.buildTable(records, selectedLabels), format)}
      />
    </View>
  );

  return (
    <Screen title="Export Center" fallbackHref="/settings" footer={footer}>
      <SegmentedControl
        label="What to export"
        options={ENTITY_OPTIONS}
        value={entityName}
        onChange={(name) => {
          clearError();
          setEntityName(name);
        }}
        style={[styles.entities, { paddingHorizontal: screenMargin }]}
      />
      {rowCount === 0 ? (
        <EmptyEntityState entityName={entityName} />
      ) : (
        <ScreenScroll>
          <FieldPicker
            labels={entity.fieldLabels}
            selectedLabels={selectedLabels}
            onChange={(labels) => {
              clearError();
              setLabelsByEntity({ ...labelsByEntity, [entityName]: labels });
            }}
          />
          <FormatPicker
            value={format}
            onChange={(selectedFormat) => {
              clearError();
              setFormat(selectedFormat);
            }}
          />
          {format === 'pdf' && print.usesPrintDialog && (
            <AppText variant="caption" tone="neutral">
              {PRINT_DIALOG_DESCRIPTION}
            </AppText>
          )}
          <TablePreview
            table={entity.buildTable(records, selectedLabels, PREVIEW_ROW_COUNT)}
            totalRowCount={rowCount}
          />
        </ScreenScroll>
      )}
      {pendingExport && (
        <Dialog
          title="Export a long document?"
          message={pendingExport.warning}
          confirmLabel="Export anyway"
          onConfirm={pendingExport.confirm}
          onDismiss={cancelPendingExport}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entities: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.form,
    alignSelf: 'center',
    marginBottom: SPACING.xs,
  },
  footer: { flex: 1, gap: SPACING.sm },
});
