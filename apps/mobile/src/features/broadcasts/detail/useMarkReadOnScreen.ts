import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch } from '../../../sync/hooks';
import { enqueue } from '../../../sync/outboxOperation';
import { useIsOnScreen } from '../../common/useIsOnScreen';
import { markReadOperation } from '../outboxOperations';

export function useMarkReadOnScreen(broadcastId: string, isUnread: boolean): void {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  const markRead = useEffectEvent(() => {
    if (isUnread) void dispatch(enqueue(markReadOperation, { payload: { broadcastId } }));
  });
  useEffect(() => {
    if (isOnScreen) markRead();
  }, [isOnScreen]);
}
