import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { getResumeFont, RESUME_FONTS } from '@/data/resumeFonts';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { getFontAssets } from '@/services/fonts/fontAssets';

function getSampleFontName(family: string): string {
  return `${family.replaceAll(' ', '')}_Sample`;
}

const SAMPLE_FONTS = Object.fromEntries(
  RESUME_FONTS.map(({ family }) => [getSampleFontName(family), getFontAssets(family).regular]),
);

export function FontPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (family: string) => void;
}): ReactElement {
  const { colors } = useVitaeTheme();
  const { hasLargeText } = useLayout();
  const [areFontsLoaded] = useFonts(SAMPLE_FONTS);

  return (
    <View role="radiogroup" aria-label="Font" style={styles.grid}>
      {RESUME_FONTS.map(({ family, label }) => {
        const isSelected = family === getResumeFont(value).family;
        const tileColors = {
          borderColor: isSelected ? colors.primary : colors.outlineVariant,
          backgroundColor: isSelected ? colors.primaryContainer : undefined,
        };
        const textColor = isSelected && { color: colors.onPrimaryContainer };
        const sampleFont = areFontsLoaded && { fontFamily: getSampleFontName(family) };
        return (
          <Touchable
            key={family}
            role="radio"
            aria-label={family}
            aria-checked={isSelected}
            onPress={() => onChange(family)}
            style={[
              styles.tile,
              hasLargeText && styles.wideTile,
              isSelected && styles.selectedTile,
              tileColors,
            ]}
          >
            {!hasLargeText && <AppText style={[styles.sample, sampleFont, textColor]}>Aa</AppText>}
            <AppText
              variant="caption"
              tone="neutral"
              numberOfLines={1}
              style={[sampleFont, textColor]}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  wideTile: { flexBasis: '45%' },
  selectedTile: { borderWidth: 2 },
  sample: { fontSize: 18, lineHeight: 22 },
});
