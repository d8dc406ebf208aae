import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { use, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DisabledContext } from '../../../ui/DisabledContext';
import { triggerHaptic } from '../../../ui/haptics';
import { Icon } from '../../../ui/Icon';
import { createStyles } from '../../../ui/theme';
import { radii, sizes, spacing } from '../../../ui/tokens';
import { getDropIndex } from './reorder';

interface Drag {
  fromIndex: number;
  toIndex: number;
}

interface RowProps {
  isDragged: boolean;
  /** How far the row moves to make room for the dragged one. Undefined while nothing is dragged. */
  shift: number | undefined;
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

function Row({ isDragged, shift, onDrag, onDrop, onLayout, children }: RowProps) {
  const styles = useStyles();
  const distance = useSharedValue(0);
  // The gesture starts without movement, so the surrounding scroll view never takes the touch.
  const pan = Gesture.Pan()
    .enabled(!use(DisabledContext))
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => {
      distance.set(0);
      triggerHaptic();
      onDrag(0);
    })
    .onUpdate(({ translationY }) => {
      distance.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isCompleted) => onDrop(isCompleted ? translationY : 0));
  const offset = useAnimatedStyle(() => {
    if (shift === undefined) return { transform: [{ translateY: 0 }] };
    return { transform: [{ translateY: isDragged ? distance.get() : withTiming(shift, { duration: 150 }) }] };
  });
  return (
    <Animated.View onLayout={onLayout} style={[styles.slot, isDragged && styles.draggedSlot, offset]}>
      <View style={[styles.row, isDragged && styles.draggedRow]}>
        <GestureDetector gesture={pan}>
          <View aria-hidden testID="drag-handle" collapsable={false} style={styles.handle}>
            <Icon icon={GripVertical} color="textMuted" />
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

function getShiftDirection({ fromIndex, toIndex }: Drag, index: number): number {
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

interface ReorderableListProps<Item> {
  items: Item[];
  /** The handles are hidden from screen readers, so a row must also offer buttons that move it. */
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRowLayout: (key: string, event: LayoutChangeEvent) => void;
}

/** Cards of any height that are dragged by a handle. */
export function ReorderableList<Item extends { key: string }>({
  items,
  renderItem,
  onMove,
  onRowLayout,
}: ReorderableListProps<Item>) {
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<Drag>();
  const heights = items.map(({ key }) => heightsByKey[key] ?? 0);

  return items.map((item, index) => (
    <Row
      key={item.key}
      isDragged={drag?.fromIndex === index}
      shift={drag && getShiftDirection(drag, index) * (heights[drag.fromIndex] ?? 0)}
      onDrag={(distance) => {
        const toIndex = getDropIndex(heights, index, distance);
        setDrag((current) => (current?.toIndex === toIndex ? current : { fromIndex: index, toIndex }));
      }}
      onDrop={(distance) => {
        const toIndex = getDropIndex(heights, index, distance);
        setDrag(undefined);
        if (toIndex !== index) onMove(index, toIndex);
      }}
      onLayout={(event) => {
        const { height } = event.nativeEvent.layout;
        setHeightsByKey((current) => (current[item.key] === height ? current : { ...current, [item.key]: height }));
        onRowLayout(item.key, event);
      }}
    >
      {renderItem(item, index)}
    </Row>
  ));
}

const useStyles = createStyles((colors) => ({
  slot: { paddingBottom: spacing.sm },
  draggedSlot: { zIndex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  draggedRow: { borderColor: colors.primary, boxShadow: '0 4px 12px #00000038' },
  handle: { width: sizes.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
