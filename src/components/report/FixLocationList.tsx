import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/common';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { formatFieldPath, type FieldTarget } from '@/domain/editing/fieldPath';
import type { FixLocation } from '@/domain/scoring/scoring.types';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

interface FixLocationListProps {
  locations: FixLocation[];
  onOpenField: (target: FieldTarget) => void;
}

export function FixLocationList({ locations, onOpenField }: FixLocationListProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View>
      {locations.map(({ target, label, text, replacement }) => (
        <Touchable
          key={formatFieldPath(target)}
          aria-label={replacement ? `${label}: change “${text}” to “${replacement}”` : undefined}
          onPress={() => onOpenField(target)}
          style={[styles.row, { borderColor: colors.outlineVariant }]}
        >
          <View style={styles.texts}>
            <AppText variant="caption" weight="medium" tone="neutral" numberOfLines={1}>
              {label}
            </AppText>
            {text !== undefined && (
              <AppText
                variant="chip"
                weight="regular"
                tone={replacement ? 'neutral' : 'default'}
                numberOfLines={2}
                style={Boolean(replacement) && styles.replacedText}
              >
                {text}
              </AppText>
            )}
            {replacement !== undefined && (
              <AppText variant="chip" tone="green">{`→ ${replacement}`}</AppText>
            )}
          </View>
          <Icon name="chevron-right" size={20} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  texts: { flex: 1, gap: 2 },
  replacedText: { textDecorationLine: 'line-through' },
});
