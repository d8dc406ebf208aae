import { shallowEqual } from 'react-redux';

import type { Topic, Workspace } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import type { AppState } from '../../sync/types';
import { workspaceApi } from './workspaceApi';

const { getAllConversations, getAllWorkspaces, getTopic, getWorkspace, topicPages } = workspaceApi.endpoints;

const selectWorkspacesQuery = getAllWorkspaces.select();
const selectConversationsQuery = getAllConversations.select();

/** AppState is typed without the tags that features add. */
type TaggedState = AppState & Parameters<typeof selectWorkspacesQuery>[0];

// Each message changes these fields, so the hooks omit them to keep their callers from rendering again.
type WithoutActivity<Entity> = Omit<Entity, 'lastMessage' | 'lastMessageAt'>;

export type TopicSummary = WithoutActivity<Topic>;

function omitActivity<Entity extends Topic | Workspace>(entity?: Entity): WithoutActivity<Entity> | undefined {
  return entity && { ...entity, lastMessage: undefined, lastMessageAt: undefined };
}

export function selectHasWorkspaces(state: AppState): boolean {
  return Boolean(selectWorkspacesQuery(state as TaggedState).data?.length);
}

/** Returns a workspace that the member belongs to. The list is always cached, so this works offline. */
export function selectWorkspace(state: AppState, workspaceId: string | undefined): Workspace | undefined {
  return selectWorkspacesQuery(state as TaggedState).data?.find(({ id }) => id === workspaceId);
}

export function useWorkspace(workspaceId: string | undefined): WithoutActivity<Workspace> | undefined {
  return useAppSelector((state) => omitActivity(selectWorkspace(state, workspaceId)), shallowEqual);
}

/** Returns a workspace with its member IDs, when those are cached. */
export function selectWorkspaceDetails(state: AppState, workspaceId: string | undefined): Workspace | undefined {
  return workspaceId ? getWorkspace.select({ id: workspaceId })(state as TaggedState).data : undefined;
}

export function selectConversations(state: AppState): Topic[] | undefined {
  return selectConversationsQuery(state as TaggedState).data;
}

/** Returns a cached topic, also one that was listed and never opened. */
export function selectTopic(state: AppState, topicId: string): Topic | undefined {
  const taggedState = state as TaggedState;
  return (
    getTopic.select({ id: topicId })(taggedState).data ??
    selectConversations(state)?.find(({ id }) => id === topicId) ??
    workspaceApi.util
      .selectCachedArgsForQuery(taggedState, 'topicPages')
      .flatMap((arg) => topicPages.select(arg)(taggedState).data?.pages ?? [])
      .flatMap((page) => page.items)
      .find(({ id }) => id === topicId)
  );
}

export function useTopic(topicId: string): TopicSummary | undefined {
  return useAppSelector((state) => omitActivity(selectTopic(state, topicId)), shallowEqual);
}

/** The `selectDestination` of an outbox operation that writes to a topic. */
export function selectTopicTitle(state: AppState, { topicId }: { topicId: string }): string | undefined {
  return selectTopic(state, topicId)?.title;
}
