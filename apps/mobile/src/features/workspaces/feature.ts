import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { createBadgeSelector } from '../common/account';
import type { Feature } from '../common/feature';
import { storeTopics, storeWorkspaces } from './cacheUpdates';
import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';
import { TopicsScreen } from './TopicsScreen';
import { workspaceApi } from './workspaceApi';
import { WorkspacesTab } from './WorkspacesTab';

declare module '../common/feature' {
  interface Routes {
    CreateWorkspace: undefined;
    ManageWorkspaces: undefined;
    Topics: { workspaceId: string };
  }
}

export const workspacesFeature: Feature = {
  tab: {
    name: 'Workspaces',
    icon: MessagesSquare,
    component: WorkspacesTab,
    selectBadgeCount: createBadgeSelector('workspaces'),
  },
  screens: [
    { name: 'CreateWorkspace', component: CreateWorkspaceScreen },
    { name: 'Topics', component: TopicsScreen },
  ],
  pinnedEndpoints: [workspaceApi.endpoints.getAllWorkspaces.name],
  eventHandlers: {
    'workspace.updated': storeWorkspaces,
    'topic.updated': storeTopics,
    'access.changed': (changes) => (dispatch) => {
      dispatch(workspaceApi.util.invalidateTags(changes.map(({ id }) => ({ type: 'Workspace', id }))));
    },
  },
};
