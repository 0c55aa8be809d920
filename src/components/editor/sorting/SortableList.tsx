import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import { useDragProps, type MoveHandler } from './useDragProps';

interface SortableListProps {
  ids: string[];
  gap: number;
  /** The item must contain a `DragHandle`. */
  renderItem: (id: string, index: number) => ReactElement;
  onMove: MoveHandler;
  /** Slides the items when one changes its height, as well as when they are reordered. */
  isResizeAnimated?: boolean;
}

function getKey(id: string): string {
  return id;
}

export function SortableList({
  ids,
  gap,
  renderItem,
  onMove,
  isResizeAnimated = false,
}: SortableListProps): ReactElement | null {
  const dragProps = useDragProps(ids, onMove);
  if (ids.length === 0) return null;
  return (
    <Sortable.Grid
      {...dragProps}
      itemsLayoutTransitionMode={isResizeAnimated ? 'all' : 'reorder'}
      data={ids}
      keyExtractor={getKey}
      rowGap={gap}
      overDrag="vertical"
      renderItem={({ item, index }) => renderItem(item, index)}
    />
  );
}
