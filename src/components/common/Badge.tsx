import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/config/theme';
import { RADII, SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Leaves out the background. */
  isPlain?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isPlain }: BadgeProps): ReactElement {
  const { text, container } = useVitaeTheme().tones[tone];
  return (
    <View style={[styles.badge, !isPlain && [styles.filled, { backgroundColor: container }]]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText
        variant="caption"
        weight="medium"
        numberOfLines={1}
        style={[styles.label, { color: text }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  filled: { paddingHorizontal: SPACING.sm, borderRadius: RADII.badge },
  label: { flexShrink: 1 },
});
