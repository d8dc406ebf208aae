import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';

import type { Message } from '../../api/api.gen';
import type { Row } from './rows';

const VIEWABILITY = { viewAreaCoveragePercentThreshold: 2, minimumViewTime: 150 };
const SETTLE_DELAY_MS = 500;

/** Tracks which of `messages` are on screen. Spread `listProps` on the list. */
export function useViewport(listRef: RefObject<FlashListRef<Row> | null>, messages: Message[]) {
  const [viewable, setViewable] = useState({ rowIds: [] as string[], hasLastRow: true });
  // A list that fits on screen gets no scroll event, and without one FlashList can report the wrong rows as viewable.
  const [fittedSequence, setFittedSequence] = useState<number>();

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
      const isFitting =
        list && list.getFirstItemOffset() + list.getChildContainerDimensions().height <= list.getWindowSize().height;
      setFittedSequence(isFitting ? (messages.at(-1)?.sequence ?? 0) : undefined);
    },
  };

  return {
    listProps,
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
