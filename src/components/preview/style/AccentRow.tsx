import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AccentPicker, Icon, ROUND_TARGET_SHAPE, Touchable } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { ACCENT_PRESETS } from '@/constants/palettes';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { CustomColorDialog } from './CustomColorDialog';

export function AccentRow({
  value,
  onChange,
}: {
  value: string;
  onChange: (accent: string) => void;
}): ReactElement {
  const { colors } = useVitaeTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCustom = !ACCENT_PRESETS.some((preset) => preset.light === value.toUpperCase());

  function confirmColor(color: string): void {
    setIsDialogOpen(false);
    onChange(color);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.row}
      >
        <Touchable
          aria-label={isCustom ? `Any colour, now ${value}` : 'Any colour'}
          onPress={() => setIsDialogOpen(true)}
          style={ROUND_TARGET_SHAPE}
        >
          <View
            style={[
              styles.ring,
              isCustom
                ? [styles.selectedRing, { borderColor: value }]
                : { borderColor: colors.outline },
            ]}
          >
            <Icon name="eyedropper-variant" size={18} tone="default" />
          </View>
        </Touchable>
        <AccentPicker value={value} onChange={onChange} />
      </ScrollView>
      {isDialogOpen && (
        <CustomColorDialog
          initialColor={value}
          onConfirm={confirmColor}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { gap: SPACING.xs, paddingLeft: SPACING.xs + 2, paddingRight: SPACING.sm },
  ring: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  selectedRing: { width: 38, height: 38, borderWidth: 5 },
});
