import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { useAction } from '../common/useAction';
import { storeTopics } from '../workspaces/cacheUpdates';
import { selectConversations } from '../workspaces/lookups';

const OFFLINE_TEXT = 'You need a connection to start a new conversation. After that it works offline.';

/** Resolves to the topic ID of the conversation with `memberId`. A cached one needs no request. */
function findOrCreateConversation(memberId: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const cached = selectConversations(getState())?.find(({ participantIds }) => participantIds?.includes(memberId));
    if (cached) return cached.id;
    const topic = await dispatch(callEndpoint(api.endpoints.openConversation, { conversationInput: { memberId } }));
    dispatch(storeTopics([topic]));
    return topic.id;
  };
}

export function useOpenConversation(showTopic: (topicId: string) => void) {
  const dispatch = useAppDispatch();
  return useAction(async (memberId: string) => showTopic(await dispatch(findOrCreateConversation(memberId))), {
    hasErrorToast: true,
    errorTexts: { network_error: OFFLINE_TEXT },
  });
}
