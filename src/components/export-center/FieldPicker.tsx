import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Icon, Touchable } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';

interface FieldPickerProps {
  labels: string[];
  selectedLabels: string[];
  onChange: (selectedLabels: string[]) => void;
}

export function FieldPicker({ labels, selectedLabels, onChange }: FieldPickerProps): ReactElement {
  const { hasLargeText } = useLayout();
  const hasAllSelected = selectedLabels.length === labels.length;
  return (
    <Card isFlush>
      <View style={styles.header}>
        <AppText variant="title" headingLevel={2}>
          Fields{' '}
          <AppText
            variant="title"
            weight="medium"
            tone="neutral"
          >{`${selectedLabels.length} of ${labels.length}`}</AppText>
        </AppText>
        <Button
          isCompact
          variant="text"
          label={hasAllSelected ? 'Clear' : 'Select all'}
          onPress={() => onChange(hasAllSelected ? [] : labels)}
        />
      </View>
      <View role="group" aria-label="Fields" style={styles.grid}>
        {labels.map((label) => {
          const isSelected = selectedLabels.includes(label);
          const toggledLabels = isSelected
            ? selectedLabels.filter((selected) => selected !== label)
            : [...selectedLabels, label];
          return (
            <Touchable
              key={label}
              role="checkbox"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(toggledLabels)}
              style={[styles.field, hasLargeText && styles.fullWidth]}
            >
              <Icon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                tone={isSelected ? 'primary' : 'neutral'}
              />
              <AppText style={styles.fill}>{label}</AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  field: {
    width: '50%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.sm,
    borderRadius: RADII.control,
  },
  fullWidth: { width: '100%' },
});
