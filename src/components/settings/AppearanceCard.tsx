import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentPicker, AppText, Card, Icon, SwitchRow, Touchable } from '@/components/common';
import { createTheme } from '@/config/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useSettings } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { THEME_NAMES, type ThemeName } from '@/types/settings.types';

/** Below this content width the accents do not fit one row, so they form two beside the label. */
const MIN_ACCENT_ROW_CONTENT_WIDTH = 390;

const THEME_LABELS: Record<ThemeName, string> = { light: 'Light', dark: 'Dark', black: 'Black' };

export function AppearanceCard(): ReactElement {
  const settings = useSettings();
  const activeTheme = useVitaeTheme();
  const { setAppearance } = useStoreActions('settingsStore');
  const hasAccentGrid = useLayout().contentWidth < MIN_ACCENT_ROW_CONTENT_WIDTH;

  return (
    <Card title="Appearance" style={styles.card}>
      <View role="radiogroup" aria-label="Theme" style={styles.themes}>
        {THEME_NAMES.map((name) => (
          <ThemeTile
            key={name}
            name={name}
            accent={settings.accent}
            onPress={() => setAppearance({ theme: name })}
          />
        ))}
      </View>
      <SwitchRow
        label="Follow this device’s theme"
        isOn={settings.theme === 'system'}
        onChange={(isOn) => setAppearance({ theme: isOn ? 'system' : activeTheme.name })}
      />
      <View style={hasAccentGrid && styles.accentRow}>
        <AppText weight="medium">Accent</AppText>
        <AccentPicker
          value={settings.accent}
          shade={activeTheme.dark ? 'dark' : 'light'}
          onChange={(accent) => setAppearance({ accent })}
          style={hasAccentGrid && styles.accentGrid}
        />
      </View>
    </Card>
  );
}

function ThemeTile({
  name,
  accent,
  onPress,
}: {
  name: ThemeName;
  accent: string;
  onPress: () => void;
}): ReactElement {
  const activeTheme = useVitaeTheme();
  const { colors, tones } = createTheme(name, accent);
  const isSelected = name === activeTheme.name;

  return (
    <Touchable
      role="radio"
      aria-label={THEME_LABELS[name]}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View
        style={[
          styles.sampleScreen,
          {
            backgroundColor: colors.background,
            borderColor: activeTheme.colors[isSelected ? 'primary' : 'outlineVariant'],
          },
        ]}
      >
        <View
          style={[
            styles.sampleCard,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          <View style={[styles.sampleLine, { backgroundColor: colors.outline }]} />
          <View style={[styles.sampleRing, { borderColor: tones.green.fill }]} />
        </View>
        <View style={[styles.sampleButton, { backgroundColor: colors.primary }]} />
      </View>
      <View style={styles.tileLabel}>
        {isSelected && <Icon name="check" size={16} tone="primary" />}
        <AppText variant="chip" tone={isSelected ? 'primary' : 'default'}>
          {THEME_LABELS[name]}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  accentRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  accentGrid: { width: 4 * TOUCH_TARGET_SIZE, justifyContent: 'center' },
  themes: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, gap: SPACING.xs, borderRadius: RADII.control },
  tileLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  sampleScreen: { gap: 6, padding: SPACING.sm, borderWidth: 2, borderRadius: RADII.control },
  sampleCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    borderWidth: 1,
    borderRadius: RADII.badge,
  },
  sampleLine: { flex: 1, height: 4, borderRadius: RADII.full },
  sampleRing: { width: 14, height: 14, borderWidth: 2.5, borderRadius: RADII.full },
  sampleButton: { width: 32, height: 12, alignSelf: 'flex-end', borderRadius: RADII.full },
});
