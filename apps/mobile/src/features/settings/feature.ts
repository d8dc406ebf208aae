import type { Feature } from '../common/feature';
import { SettingsScreen } from './SettingsScreen';

declare module '../common/feature' {
  interface Routes {
    Settings: undefined;
  }
}

export const settingsFeature: Feature = { screens: [{ name: 'Settings', component: SettingsScreen }] };
