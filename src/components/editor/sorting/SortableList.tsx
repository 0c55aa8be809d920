import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import { useDragProps, type MoveHandler } from './useDragProps';

interface SortableListProps {
  ids: string[];
  gap: number;
  /** The item must contain a `DragHandle`. */
  renderItem: (id: string, index: number) => ReactElement;
  onMove: MoveHandler;
}

function getKey(id: string): string {
  return id;
}

export function SortableList({
  ids,
  gap,
  renderItem,
  onMove,
}: SortableListProps): ReactElement | null {
  const dragProps = useDragProps(ids, onMove);
  if (ids.length === 0) return null;
  return (
    <Sortable.Grid
      {...dragProps}
      data={ids}
      keyExtractor={getKey}
      rowGap={gap}
      overDrag="vertical"
      renderItem={({ item, index }) => renderItem(item, index)}
    />
  );
}
