import MessagesSquare from 'lucide-react-native/icons/messages-square';

import type { Feature } from '../common/feature';
import { dropWorkspaces, storeTopics, storeWorkspaces, updateLastMessages } from './cacheUpdates';
import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';
import { deleteLostDrafts } from './lostDrafts';
import { ManageWorkspacesScreen } from './ManageWorkspacesScreen';
import { CreateTopicScreen, RenameTopicScreen, RenameWorkspaceScreen } from './nameScreens';
import { cachedReadMarkers } from './readMarkers';
import { TopicsScreen } from './TopicsScreen';
import { countNewMessages, dropUnreadCounts, selectTotalUnreadCount } from './unread';
import { workspaceApi } from './workspaceApi';
import { WorkspaceDetailsScreen } from './WorkspaceDetailsScreen';
import { WorkspaceEffects } from './WorkspaceEffects';
import { WorkspacesTab } from './WorkspacesTab';

declare module '../common/feature' {
  interface Routes {
    CreateWorkspace: undefined;
    ManageWorkspaces: undefined;
    WorkspaceDetails: { workspaceId: string };
    RenameWorkspace: { workspaceId: string; name: string };
    Topics: { workspaceId: string };
    /** With `shouldGoBack`, the previous screen follows instead of the new topic's chat. */
    CreateTopic: { workspaceId: string; shouldGoBack?: boolean };
    RenameTopic: { topicId: string; title: string };
  }
}

const { getAllWorkspaces, listUnread } = workspaceApi.endpoints;

export const workspacesFeature: Feature = {
  tab: { name: 'Workspaces', icon: MessagesSquare, component: WorkspacesTab, selectBadgeCount: selectTotalUnreadCount },
  screens: [
    { name: 'CreateWorkspace', component: CreateWorkspaceScreen },
    { name: 'ManageWorkspaces', component: ManageWorkspacesScreen },
    { name: 'WorkspaceDetails', component: WorkspaceDetailsScreen },
    { name: 'RenameWorkspace', component: RenameWorkspaceScreen },
    { name: 'Topics', component: TopicsScreen },
    { name: 'CreateTopic', component: CreateTopicScreen },
    { name: 'RenameTopic', component: RenameTopicScreen },
  ],
  MemberEffects: WorkspaceEffects,
  cachedSlices: [cachedReadMarkers],
  pinnedEndpoints: [getAllWorkspaces.name, listUnread.name],
  onCatchUp: deleteLostDrafts(),
  eventHandlers: {
    'workspace.updated': storeWorkspaces,
    'topic.updated': storeTopics,
    'message.new': (messages) => (dispatch) => {
      dispatch(updateLastMessages(messages));
      dispatch(countNewMessages(messages));
    },
    'message.deleted': updateLastMessages,
    'access.changed': (changes) => (dispatch) => {
      const recordIds = changes.map(({ id }) => id);
      dispatch(dropWorkspaces(recordIds));
      dispatch(dropUnreadCounts(recordIds));
      dispatch(deleteLostDrafts());
    },
  },
};
