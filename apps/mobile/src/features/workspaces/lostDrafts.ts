import { toApiError } from '../../api/errors';
import { saveDraft } from '../../sync/drafts';
import { listFileIds } from '../../sync/outboxSlice';
import type { AppState, AppThunk } from '../../sync/types';
import { selectTopic, selectWorkspace } from './lookups';
import { getTopicKey, getVoiceDraftKey, selectDraftAttachments, selectDraftTopicIds } from './topicDraft';
import { workspaceApi } from './workspaceApi';

function isKnownToBeReadable(state: AppState, topicId: string): boolean {
  const topic = selectTopic(state, topicId);
  return topic?.participantIds !== undefined || selectWorkspace(state, topic?.workspaceId) !== undefined;
}

function deleteDraftsIfLost(topicId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { memberStorage }) => {
    const { token } = getState().account;
    const { error } = await dispatch(
      workspaceApi.endpoints.getTopic.initiate({ id: topicId }, { subscribe: false, forceRefetch: true }),
    );
    if (toApiError(error).code !== 'not_found' || getState().account.token !== token) return;
    const fileIds = selectDraftAttachments(getState(), topicId).flatMap(listFileIds);
    await Promise.all(
      [getTopicKey(topicId), getVoiceDraftKey(topicId)].map((key) => dispatch(saveDraft(key, undefined))),
    );
    await memberStorage.deleteUnreferencedFiles(fileIds);
  };
}

/** Deletes the drafts of topics that the server no longer lets the member read. The next catch-up repeats a failed check. */
export function deleteLostDrafts(): AppThunk {
  return (dispatch, getState) => {
    const topicIds = selectDraftTopicIds(getState()).filter((topicId) => !isKnownToBeReadable(getState(), topicId));
    void Promise.allSettled(topicIds.map((topicId) => dispatch(deleteDraftsIfLost(topicId))));
  };
}
