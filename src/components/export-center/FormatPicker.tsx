import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { TABLE_FORMAT_LABELS, TABLE_FORMATS, type TableFormat } from '@/domain/tables/tableFormats';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

const FORMAT_ICONS: Record<TableFormat, IconName> = {
  csv: 'file-delimited-outline',
  xlsx: 'file-table-outline',
  pdf: 'file-pdf-box',
  docx: 'file-document-outline',
};

interface FormatPickerProps {
  value: TableFormat;
  onChange: (format: TableFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  const { colors } = useVitaeTheme();
  const { hasLargeText } = useLayout();
  return (
    <View style={styles.section}>
      <AppText variant="title" headingLevel={2}>
        Format
      </AppText>
      <View role="radiogroup" aria-label="Format" style={styles.tiles}>
        {TABLE_FORMATS.map((format) => {
          const isSelected = format === value;
          const tileStyle = isSelected
            ? [
                styles.selectedTile,
                { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
              ]
            : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
          const color = isSelected ? colors.onPrimaryContainer : undefined;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(format)}
              style={[styles.tile, hasLargeText && styles.halfWidth, tileStyle]}
            >
              <Icon name={FORMAT_ICONS[format]} color={color} />
              <AppText variant="label" style={isSelected && { color }}>
                {TABLE_FORMAT_LABELS[format]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  selectedTile: { borderWidth: 2 },
  halfWidth: { flexBasis: '40%' },
});
