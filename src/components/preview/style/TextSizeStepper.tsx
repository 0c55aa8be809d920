import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { MAX_TEXT_SIZE_PT, MIN_TEXT_SIZE_PT, stepTextSize } from '@/domain/templates/resumeStyles';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

export function TextSizeStepper({
  value,
  onChange,
}: {
  value: number;
  onChange: (sizePt: number) => void;
}): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.outline, { borderColor: colors.outline }]} />
      <IconButton
        icon="minus"
        size={20}
        tone="default"
        label="Smaller text"
        disabled={value <= MIN_TEXT_SIZE_PT}
        onPress={() => onChange(stepTextSize(value, -1))}
      />
      <AppText variant="chip" weight="semibold" aria-live="polite">{`${value} pt`}</AppText>
      <IconButton
        icon="plus"
        size={20}
        tone="default"
        label="Larger text"
        disabled={value >= MAX_TEXT_SIZE_PT}
        onPress={() => onChange(stepTextSize(value, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  outline: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});
