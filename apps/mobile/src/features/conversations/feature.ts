import type { Feature } from '../common/feature';
import { workspaceApi } from '../workspaces/workspaceApi';
import { ConversationSection } from './ConversationSection';
import { ConversationsScreen } from './ConversationsScreen';
import { PeopleScreen } from './PeopleScreen';

declare module '../common/feature' {
  interface Routes {
    People: undefined;
    Conversations: undefined;
  }
}

export const conversationsFeature: Feature = {
  screens: [
    { name: 'People', component: PeopleScreen },
    { name: 'Conversations', component: ConversationsScreen },
  ],
  HomeSection: ConversationSection,
  pinnedEndpoints: [workspaceApi.endpoints.getAllConversations.name],
  errorTexts: { conversation_closed: "This conversation isn't taking new messages." },
};
