import { api } from '../../api/api.gen';
import type { Feature } from '../common/feature';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { blockOperation, muteOperation, quietHoursOperation, storePreferences } from './outboxOperations';

declare module '../common/feature' {
  interface Routes {
    NotificationSettings: undefined;
    BlockedPeople: undefined;
  }
}

function PreferencesLoader() {
  useRetryOnReconnect(api.useGetPreferencesQuery());
  return null;
}

export const preferencesFeature: Feature = {
  screens: [
    { name: 'NotificationSettings', component: NotificationSettingsScreen },
    { name: 'BlockedPeople', component: BlockedPeopleScreen },
  ],
  MemberEffects: PreferencesLoader,
  pinnedEndpoints: [api.endpoints.getPreferences.name],
  outboxOperations: [muteOperation, quietHoursOperation, blockOperation],
  eventHandlers: { 'preferences.updated': storePreferences },
};
