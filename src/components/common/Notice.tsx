import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/config/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface NoticeProps {
  children: ReactNode;
  /** A red notice is announced by screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline banner for an error, a warning or a tip. */
export function Notice({
  children,
  tone = 'neutral',
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const { text, container } = useVitaeTheme().tones[tone];
  const isError = tone === 'red';
  return (
    <View
      style={[styles.notice, action && styles.withAction, { backgroundColor: container }, style]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        color={text}
      />
      <AppText
        weight="medium"
        role={isError ? 'alert' : undefined}
        style={[styles.message, { color: text }]}
      >
        {children}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" style={{ color: text }}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
  },
  withAction: { paddingRight: 0 },
  message: { flex: 1, minWidth: 0, paddingVertical: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
});
