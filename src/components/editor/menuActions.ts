import type { MenuAction } from '@/components/common';

export function createVisibilityAction(
  isHidden: boolean,
  setHidden: (isHidden: boolean) => void,
): MenuAction {
  return {
    label: isHidden ? 'Show on resume' : 'Hide from resume',
    icon: isHidden ? 'eye-outline' : 'eye-off-outline',
    onPress: () => setHidden(!isHidden),
  };
}

export function createDeleteAction(onPress: () => void): MenuAction {
  return { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress };
}

/** The menu equivalent of dragging the item `id` among `ids`. */
export function createMoveActions(
  ids: readonly string[],
  id: string,
  onMove: (targetId: string) => void,
): MenuAction[] {
  const index = ids.indexOf(id);
  const moves = [
    { label: 'Move up', icon: 'arrow-up', targetId: ids[index - 1] },
    { label: 'Move down', icon: 'arrow-down', targetId: ids[index + 1] },
  ] as const;
  return moves.map(({ label, icon, targetId }) => ({
    label,
    icon,
    isDisabled: targetId === undefined,
    onPress: () => targetId && onMove(targetId),
  }));
}
