import type { Topic, Workspace } from '../../api/api.gen';
import { pickNewer, upsertNewer } from '../../api/versions';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';
import { workspaceApi } from './workspaceApi';

const { getAllWorkspaces, getTopic, topicPages } = workspaceApi.endpoints;

export function storeWorkspaces(workspaces: Workspace[]): AppThunk {
  return patchQueries(getAllWorkspaces, (cached) => workspaces.forEach((workspace) => upsertNewer(cached, workspace)));
}

export function storeTopics(topics: Topic[]): AppThunk {
  return (dispatch) => {
    for (const topic of topics) {
      dispatch(patchQueries(getTopic, (cached) => (cached.id === topic.id ? pickNewer(cached, topic) : undefined)));
      dispatch(
        patchQueries(topicPages, ({ pages }, { workspaceId, archived }) => {
          if (workspaceId !== topic.workspaceId) return;
          const latest = pickNewer(
            pages.flatMap((page) => page.items).find(({ id }) => id === topic.id),
            topic,
          );
          for (const page of pages) page.items = page.items.filter(({ id }) => id !== topic.id);
          if (latest.archived === archived) pages[0]?.items.push(latest);
        }),
      );
    }
  };
}
