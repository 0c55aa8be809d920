import type { MenuAction } from '@/components/common';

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
