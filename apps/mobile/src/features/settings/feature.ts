import type { Feature } from '../common/feature';
import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../common/feature' {
  interface Routes {
    Settings: undefined;
    EditProfile: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: [
    { name: 'Settings', component: SettingsScreen },
    { name: 'EditProfile', component: EditProfileScreen },
  ],
};
