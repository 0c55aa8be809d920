import { Children, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Tone } from '@/config/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { BANNER_SHAPE } from './shapes';
import { Touchable } from './Touchable';

/** At a font scale of 1. The action moves below the message when it would leave less than this. */
const MIN_MESSAGE_WIDTH = 190;
const ICON_SIZE = 20;

export interface NoticeProps {
  children: ReactNode;
  /** A smaller second line, such as the cause of an error. */
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Draws a spinner in place of the icon. */
  isBusy?: boolean;
  /** Makes screen readers speak the notice when it appears. True by default for a red or busy one. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

function getPlainText(nodes: ReactNode): string {
  return Children.toArray(nodes)
    .filter((node) => typeof node !== 'object')
    .join('');
}

/** An inline banner for an error, a warning, a tip or progress. */
export function Notice({
  children,
  detail,
  tone = 'neutral',
  icon = tone === 'red' ? 'alert-circle-outline' : 'information-outline',
  isBusy = false,
  isAnnounced = tone === 'red' || isBusy,
  action,
  style,
}: NoticeProps): ReactElement {
  const { tones } = useVitaeTheme();
  const { text: color, container } = tones[tone];
  const actionColor = tone === 'neutral' ? tones.primary.text : color;
  const { fontScale } = useWindowDimensions();
  const liveRole = isBusy ? 'status' : 'alert';
  useAnnouncement(isAnnounced ? getPlainText([children, detail && ` ${detail}`]) : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: container }, style]}>
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale + SPACING.xxl }]}>
        {isBusy ? (
          <ActivityIndicator size={ICON_SIZE} color={color} aria-hidden />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={color} />
        )}
        <View role={isAnnounced ? liveRole : undefined} style={styles.message}>
          <AppText weight={detail ? 'semibold' : 'medium'} style={{ color }}>
            {children}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="caption" style={{ color }}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" style={{ color: actionColor }}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...BANNER_SHAPE,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 0,
    rowGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  message: { flex: 1 },
  // The touch target extends over the notice's padding.
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    marginVertical: -SPACING.md,
    marginRight: -BANNER_SHAPE.paddingHorizontal,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
});
