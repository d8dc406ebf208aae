import { useEffect } from 'react';

import { useAppDispatch } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { topicsTrimmed } from './messagesSlice';

/** One ID for each mounted chat screen. It is not in the store, because it must outlive a dropped cache. */
const openTopicIds: string[] = [];

/** Frees the older messages of the topics that are not open. */
export function trimClosedTopics(): AppThunk {
  return (dispatch) => void dispatch(topicsTrimmed({ keptTopicIds: [...openTopicIds] }));
}

/** Keeps every loaded message of a topic in memory until the component unmounts. */
export function useTopicRetention(topicId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    openTopicIds.push(topicId);
    return () => {
      openTopicIds.splice(openTopicIds.indexOf(topicId), 1);
      dispatch(trimClosedTopics());
    };
  }, [dispatch, topicId]);
}
