import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

export interface TabStripProps<Value> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value>({ tabs, value, onChange }: TabStripProps<Value>): ReactElement {
  const { colors } = useVitaeTheme();
  const { isNarrow } = useLayout();
  return (
    <View role="tablist" style={[styles.strip, { borderColor: colors.outlineVariant }]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const tone = isSelected ? 'primary' : 'neutral';
        return (
          <Touchable
            key={tab.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isNarrow ? styles.contentSizedTab : styles.equalTab]}
          >
            <AppText
              variant="label"
              tone={tone}
              weight={isSelected ? 'semibold' : 'medium'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {tab.label}
            </AppText>
            {Boolean(tab.count) && <Badge label={String(tab.count)} tone={tone} />}
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderBottomWidth: 1 },
  tab: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  equalTab: { flex: 1 },
  contentSizedTab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  indicator: {
    position: 'absolute',
    left: '18%',
    right: '18%',
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
