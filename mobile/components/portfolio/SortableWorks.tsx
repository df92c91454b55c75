import type { WorkItem } from '@art-jobs/contract/seekers/portfolio';
import { useRef, type ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';
import { movesOf } from '@/lib/features/seekers/workMoves';
import { haptic } from '@/lib/platform/haptics';
import { GRID } from './TileGrid';
import { workLabel, WorkThumbnail } from './WorkThumbnail';

interface SortableWorksProps {
  works: WorkItem[];
  onReorder: (works: WorkItem[]) => void;
  onOpen: (work: WorkItem) => void;
}

// A finger that moves early is scrolling. A browser sees to that itself, and a mouse never waits.
const EARLY_MOVE_ALLOWANCE = Platform.OS === 'web' ? Infinity : 5;
const fitContent = { flexGrow: 0 };

export function SortableWorks({ works, onReorder, onOpen }: SortableWorksProps): ReactElement {
  // In a browser, the end of a drag is also a click.
  const isDragging = useRef(false);

  function tile({ item: work, index }: { item: WorkItem; index: number }): ReactElement {
    const moves = movesOf(works, work);
    return (
      <Pressable
        role="button"
        aria-label={workLabel(work, index)}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = moves.find(({ name }) => name === nativeEvent.actionName);
          if (move) onReorder(move.works);
        }}
        onPress={() => isDragging.current || onOpen(work)}
        className="active:opacity-80"
      >
        <WorkThumbnail work={work} />
      </Pressable>
    );
  }

  return (
    <GestureHandlerRootView style={fitContent}>
      <Sortable.Grid
        data={works}
        keyExtractor={({ id }) => id}
        renderItem={tile}
        columns={GRID.columns}
        rowGap={GRID.gap}
        columnGap={GRID.gap}
        dragActivationFailOffset={EARLY_MOVE_ALLOWANCE}
        inactiveItemOpacity={1}
        onDragStart={() => {
          isDragging.current = true;
          haptic('tap');
        }}
        onActiveItemDropped={() => (isDragging.current = false)}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex === toIndex || onReorder(data)}
      />
    </GestureHandlerRootView>
  );
}
