import type { Message, Topic, Workspace } from '../../api/api.gen';
import { pickNewer } from '../../api/versions';
import { deleteAllMedia } from '../../sync/deleteAllMedia';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';
import { pickLatestMessage } from './latestMessage';
import { selectWorkspace } from './lookups';
import { workspaceApi } from './workspaceApi';

const { getAllConversations, getAllWorkspaces, getWorkspace, getTopic, topicPages } = workspaceApi.endpoints;

/** A version does not cover `lastMessage`, so the two are compared separately. */
function mergeVersions<Entity extends Topic | Workspace>(cached: Entity | undefined, incoming: Entity): Entity {
  return { ...pickNewer(cached, incoming), lastMessage: pickLatestMessage(cached?.lastMessage, incoming.lastMessage) };
}

/** Stores workspaces that the member belongs to. */
export function storeWorkspaces(workspaces: Workspace[]): AppThunk {
  return patchQueries(getAllWorkspaces, (cached) => {
    for (const { memberIds: _memberIds, ...workspace } of workspaces) {
      const index = cached.findIndex(({ id }) => id === workspace.id);
      if (index < 0) cached.push(workspace);
      else cached[index] = mergeVersions(cached[index], workspace);
    }
  });
}

/** Stores the answer to a change of a workspace, which holds its member IDs. */
export function storeWorkspaceDetails(workspace: Workspace): AppThunk {
  return patchQueries(getWorkspace, (cached) =>
    cached.id === workspace.id ? pickNewer(cached, workspace) : undefined,
  );
}

/** Forgets workspaces whose access changed. The `workspace.updated` that follows a gain of access adds one again. */
export function dropWorkspaces(workspaceIds: string[]): AppThunk {
  return (dispatch, getState) => {
    if (workspaceIds.some((id) => selectWorkspace(getState(), id))) dispatch(deleteAllMedia());
    dispatch(patchQueries(getAllWorkspaces, (cached) => cached.filter(({ id }) => !workspaceIds.includes(id))));
    dispatch(
      patchQueries(topicPages, ({ pages }, { workspaceId }) => {
        if (workspaceIds.includes(workspaceId)) for (const page of pages) page.items = [];
      }),
    );
    dispatch(workspaceApi.util.invalidateTags(workspaceIds.map((id) => ({ type: 'Workspace', id }))));
  };
}

function storeConversation(conversation: Topic): AppThunk {
  return patchQueries(getAllConversations, (cached) => {
    const index = cached.findIndex(({ id }) => id === conversation.id);
    if (index < 0) cached.push(conversation);
    else cached[index] = mergeVersions(cached[index], conversation);
  });
}

export function storeTopics(topics: Topic[]): AppThunk {
  return (dispatch) => {
    for (const topic of topics) {
      if (topic.participantIds) dispatch(storeConversation(topic));
      dispatch(patchQueries(getTopic, (cached) => (cached.id === topic.id ? mergeVersions(cached, topic) : undefined)));
      dispatch(
        patchQueries(topicPages, ({ pages }, { workspaceId, archived }) => {
          if (workspaceId !== topic.workspaceId) return;
          const cached = pages.flatMap((page) => page.items).find(({ id }) => id === topic.id);
          const latest = mergeVersions(cached, topic);
          for (const page of pages) page.items = page.items.filter(({ id }) => id !== topic.id);
          if (latest.archived === archived) pages[0]?.items.push(latest);
        }),
      );
    }
  };
}

/** Updates the last message of each cached workspace and topic with new or deleted messages. */
export function updateLastMessages(messages: Message[]): AppThunk {
  function updateEntity(entity: Topic | Workspace) {
    const { id } = entity;
    const ownMessages = messages.filter(({ topicId, workspaceId }) => id === topicId || id === workspaceId);
    if (ownMessages.length === 0) return;
    entity.lastMessage = ownMessages.reduce(pickLatestMessage, entity.lastMessage);
    if ('lastMessageAt' in entity && entity.lastMessage) entity.lastMessageAt = entity.lastMessage.createdAt;
  }
  return (dispatch) => {
    dispatch(patchQueries(getAllWorkspaces, (workspaces) => workspaces.forEach(updateEntity)));
    dispatch(patchQueries(getAllConversations, (conversations) => conversations.forEach(updateEntity)));
    dispatch(patchQueries(getWorkspace, updateEntity));
    dispatch(patchQueries(getTopic, updateEntity));
    dispatch(patchQueries(topicPages, ({ pages }) => pages.forEach((page) => page.items.forEach(updateEntity))));
  };
}
