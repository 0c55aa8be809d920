import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Icon, Touchable, type IconName } from '@/components/common';
import { DURATIONS_MS, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import type { CardStatus } from '@/domain/editing/cardStatus';
import { useLayout } from '@/hooks/useLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Resume } from '@/types/resume.types';

import { useResumeValue } from '../scope/useEditor';
import { DragHandle } from '../sorting/DragHandle';
import { useMaxTitleScale } from '../useMaxTitleScale';

const CHEVRON_WIDTH = 36;

interface CardHeaderProps {
  title: string;
  /** For a card that cannot be dragged. Without it the header has a drag handle. */
  icon?: IconName;
  selectStatus: (resume: Resume) => CardStatus;
  isExpanded: boolean;
  onToggle: () => void;
  /** Drawn before the chevron, as a control of its own. */
  menu?: ReactNode;
}

export function CardHeader({
  title,
  icon,
  selectStatus,
  isExpanded,
  onToggle,
  menu,
}: CardHeaderProps): ReactElement {
  const status = useResumeValue(selectStatus);
  const { isNarrow, hasLargeText } = useLayout();
  const maxTitleScale = useMaxTitleScale();
  // A large title needs the chevron's width, or it would break inside a word.
  const hasChevron = !(menu && isNarrow && hasLargeText);
  return (
    <View style={styles.header}>
      {!icon && <DragHandle itemKind="section" />}
      <Touchable
        aria-label={`${title}, ${status.text}`}
        aria-expanded={isExpanded}
        style={[styles.button, !icon && styles.buttonAfterHandle]}
        onPress={onToggle}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={22} />
          </View>
        )}
        <View style={styles.text}>
          <AppText
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={maxTitleScale}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText
            variant="chip"
            maxFontSizeMultiplier={maxTitleScale}
            weight={status.needsAttention ? 'medium' : 'regular'}
            tone={status.needsAttention ? 'orange' : 'neutral'}
          >
            {status.text}
          </AppText>
        </View>
        <View style={menu ? styles.menuSpace : styles.gap} />
        {hasChevron && <Chevron isExpanded={isExpanded} />}
      </Touchable>
      {menu && <View style={[styles.menu, hasChevron && styles.beforeChevron]}>{menu}</View>}
    </View>
  );
}

function Chevron({ isExpanded }: { isExpanded: boolean }): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : DURATIONS_MS.collapse;
  return (
    <View style={styles.chevron}>
      <Animated.View
        style={{
          transitionProperty: 'transform',
          transitionDuration,
          transform: [{ rotate: isExpanded ? '180deg' : '0deg' }],
        }}
      >
        <Icon name="chevron-down" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  buttonAfterHandle: { marginLeft: -SPACING.sm, paddingLeft: SPACING.sm },
  icon: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  gap: { width: SPACING.md },
  menuSpace: { width: TOUCH_TARGET_SIZE },
  menu: { position: 'absolute', right: 0 },
  beforeChevron: { right: CHEVRON_WIDTH },
  chevron: { width: CHEVRON_WIDTH, alignItems: 'flex-start' },
});
