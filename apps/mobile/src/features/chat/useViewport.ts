import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Message } from '../../api/api.gen';
import type { Row } from './rows';

const VIEWABILITY = { viewAreaCoveragePercentThreshold: 2, minimumViewTime: 150 };
const SETTLE_DELAY_MS = 500;
/** About the height of one short message. */
const MAX_END_DISTANCE = 80;

function getContentHeight(list: FlashListRef<Row>): number {
  return list.getFirstItemOffset() + list.getChildContainerDimensions().height;
}

/** Tracks which of `messages` are on screen. Spread `listProps` on the list, and pass `keepEndVisible` its container's layout. */
export function useViewport(listRef: RefObject<FlashListRef<Row> | null>, messages: Message[]) {
  const [viewable, setViewable] = useState({ rowIds: [] as string[], hasLastRow: true });
  // A list that fits on screen gets no scroll event, and without one FlashList can report the wrong rows as viewable.
  const [fittedSequence, setFittedSequence] = useState<number>();
  const heightRef = useRef(0);

  const listProps: Partial<FlashListProps<Row>> = {
    viewabilityConfig: VIEWABILITY,
    onViewableItemsChanged({ viewableItems }) {
      const lastIndex = (listRef.current?.props.data?.length ?? 0) - 1;
      setViewable({
        rowIds: viewableItems.map(({ key }) => key),
        hasLastRow: viewableItems.some(({ index }) => index === lastIndex),
      });
    },
    onCommitLayoutEffect() {
      const list = listRef.current;
      const isFitting = list && getContentHeight(list) <= list.getWindowSize().height;
      setFittedSequence(isFitting ? (messages.at(-1)?.sequence ?? 0) : undefined);
    },
  };

  // FlashList stays at the end only through a small change of its height, and the keyboard takes half of it.
  function keepEndVisible({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const list = listRef.current;
    const previousHeight = heightRef.current;
    heightRef.current = layout.height;
    if (!list || layout.height >= previousHeight) return;
    // Viewability is reported with a delay, so right after a send only the offset shows the position.
    const endDistance = getContentHeight(list) - list.getAbsoluteLastScrollOffset() - previousHeight;
    const wasAtEnd = endDistance < MAX_END_DISTANCE || (viewable.hasLastRow && viewable.rowIds.length > 0);
    if (wasAtEnd) list.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    listProps,
    keepEndVisible,
    isAtEnd: fittedSequence !== undefined || viewable.hasLastRow,
    lastVisibleSequence: fittedSequence ?? messages.findLast(({ id }) => viewable.rowIds.includes(id))?.sequence,
  };
}

/**
 * FlashList does not keep its position for rows that are prepended while it scrolls to an index, which it also does on
 * mount. `isSettled` is false during that time.
 */
export function useScrollSettling() {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setIsSettled(true), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSettled]);
  return { isSettled, markScrolling: () => setIsSettled(false) };
}
