import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, Touchable } from '@/components/common';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { DESTINATIONS } from './destinations';

/** The width in which the five labels just fit at a font scale of 1. */
const MIN_BAR_WIDTH = 320;

export interface TabBarProps {
  activeName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ activeName, onSelect }: TabBarProps): ReactElement {
  const { colors } = useVitaeTheme();
  const insets = useSafeAreaInsets();
  const { contentWidth } = useLayout();
  const maxFontScale = Math.min(MAX_BAR_FONT_SCALE, Math.max(1, contentWidth / MIN_BAR_WIDTH));
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {DESTINATIONS.map(({ name, label, icon, activeIcon }) => {
        const isActive = name === activeName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && { backgroundColor: colors.primaryContainer }]}>
              <Icon
                name={isActive ? activeIcon : icon}
                color={isActive ? colors.onPrimaryContainer : undefined}
              />
            </View>
            <AppText
              variant="caption"
              weight={isActive ? 'semibold' : 'medium'}
              tone={isActive ? 'default' : 'neutral'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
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
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.panel,
  },
  pill: {
    width: '88%',
    maxWidth: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.panel,
    overflow: 'hidden',
  },
});
