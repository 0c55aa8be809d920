import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useLayout } from '@/hooks/useLayout';

import { BoardContext, useBoard, useDragState } from './BoardContext';
import type { BoardLayout } from './boardGeometry';
import { createDragStore } from './dragStore';
import { DropTray } from './DropTray';
import { FloatingCard } from './FloatingCard';
import { getColumnCardWidth, StageColumns } from './StageColumns';
import { getPageCardWidth, StagePages, type StagePagesProps } from './StagePages';
import { useBrowserDragInput } from './useBrowserDragInput';

const MIN_COLUMN_CARD_WIDTH = 160;

export function JobBoard(props: StagePagesProps): ReactElement {
  const { contentWidth, screenMargin, hasLargeText } = useLayout();
  const boardRef = useRef<View>(null);
  const [dragStore] = useState(createDragStore);
  const dragOffset = useSharedValue({ x: 0, y: 0 });
  useBrowserDragInput(boardRef, dragStore);

  const columnCardWidth = getColumnCardWidth(contentWidth);
  const layout: BoardLayout =
    columnCardWidth >= MIN_COLUMN_CARD_WIDTH && !hasLargeText ? 'columns' : 'pages';
  const cardWidth =
    layout === 'columns' ? columnCardWidth : getPageCardWidth(contentWidth, screenMargin);
  const context = useMemo(
    () => ({ layout, cardWidth, hasLargeText, dragStore, dragOffset }),
    [layout, cardWidth, hasLargeText, dragStore, dragOffset],
  );

  function measureBoard(): void {
    boardRef.current?.measure((...[, , width, height, x, y]) =>
      dragStore.setState({ boardFrame: { x, y, width, height } }),
    );
  }

  return (
    <BoardContext value={context}>
      <View ref={boardRef} onLayout={measureBoard} style={styles.board}>
        {layout === 'columns' ? <StageColumns {...props} /> : <StagePages {...props} />}
        <DragLayer />
      </View>
    </BoardContext>
  );
}

function DragLayer(): ReactElement | null {
  const { layout } = useBoard();
  const card = useDragState((state) => state.card);
  if (!card) return null;
  return (
    <>
      {layout === 'pages' && <DropTray sourceStage={card.job.stage} />}
      <FloatingCard card={card} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
});
