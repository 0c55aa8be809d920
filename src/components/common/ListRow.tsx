import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/designTokens';

import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  description?: string;
  icon?: IconName;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. Holds no control when the row is pressable. */
  trailing?: ReactNode;
  tone?: TextTone;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  tone,
  style,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="label" tone={tone} numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="chip" weight="regular" tone="neutral">
            {description}
          </AppText>
        )}
      </View>
      {trailing === undefined && props.onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
