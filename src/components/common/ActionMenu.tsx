import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';

import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';

const POPOVER_WIDTH = 260;

export interface MenuAction {
  label: string;
  description?: string;
  icon?: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
  /** The control that opens the menu. By default a "More options for `title`" icon button. */
  renderAnchor?: (openMenu: () => void) => ReactNode;
}

/** A sheet of actions on a phone, and a popover beside its anchor on a wide screen. */
export function ActionMenu({ title, actions, renderAnchor }: ActionMenuProps): ReactElement {
  const { isWide } = useLayout();
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchorFrame, setAnchorFrame] = useState<LayoutRectangle>();
  const chosenAction = useRef<MenuAction>(undefined);
  const openMenu = (): void => setIsOpen(true);

  function closeMenu(): void {
    setIsOpen(false);
    setAnchorFrame(undefined);
  }

  function chooseAction(action: MenuAction): void {
    chosenAction.current = action;
    closeMenu();
  }

  // A closing menu returns the focus to its anchor. The action runs after that, so it can move it.
  useEffect(() => {
    const action = chosenAction.current;
    chosenAction.current = undefined;
    action?.onPress();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen && isWide)
      anchorRef.current?.measureInWindow((...[x, y, width, height]) =>
        setAnchorFrame({ x, y, width, height }),
      );
  }, [isOpen, isWide]);

  const rows =
    isOpen &&
    actions.map((action, index) => (
      <MenuRow key={index} action={action} onPress={() => chooseAction(action)} />
    ));

  return (
    <View ref={anchorRef} collapsable={false} style={styles.anchor}>
      {renderAnchor ? (
        renderAnchor(openMenu)
      ) : (
        <IconButton icon="dots-vertical" label={`More options for ${title}`} onPress={openMenu} />
      )}
      {isOpen && !isWide && (
        <Sheet title={title} onDismiss={closeMenu} isFlush>
          {rows}
        </Sheet>
      )}
      {isOpen && isWide && anchorFrame && (
        <Popover label={title} anchorFrame={anchorFrame} onDismiss={closeMenu}>
          {rows}
        </Popover>
      )}
    </View>
  );
}

function MenuRow({ action, onPress }: { action: MenuAction; onPress: () => void }): ReactElement {
  return (
    <ListRow
      title={action.label}
      description={action.description}
      icon={action.icon}
      tone={action.isDestructive ? 'red' : undefined}
      disabled={action.isDisabled}
      role={action.isSelected === undefined ? 'button' : 'radio'}
      aria-checked={action.isSelected}
      trailing={action.isSelected ? <Icon name="check" size={20} tone="primary" /> : null}
      onPress={onPress}
      style={styles.row}
    />
  );
}

interface PopoverProps {
  label: string;
  anchorFrame: LayoutRectangle;
  onDismiss: () => void;
  children: ReactNode;
}

function Popover({
  label,
  anchorFrame: { x, y, width, height },
  onDismiss,
  children,
}: PopoverProps): ReactElement {
  const { colors, dark: isDark } = useVitaeTheme();
  // The shadow is not visible in a dark theme, so a lighter surface shows the elevation.
  const backgroundColor = isDark ? colors.surfaceVariant : colors.surface;
  const windowHeight = useWindowDimensions().height;
  const opensUpward = y > windowHeight / 2;
  const position: ViewStyle = {
    left: Math.max(SPACING.sm, x + width - POPOVER_WIDTH),
    ...(opensUpward
      ? { bottom: windowHeight - y, maxHeight: y - SPACING.lg }
      : { top: y + height, maxHeight: windowHeight - y - height - SPACING.lg }),
  };
  return (
    <Overlay label={label} onDismiss={onDismiss} hasScrim={false}>
      <ScrollView
        style={[styles.popover, position, { backgroundColor, borderColor: colors.outlineVariant }]}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  anchor: { maxWidth: '100%' },
  row: { minHeight: TOUCH_TARGET_SIZE },
  popover: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
});
