import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, type ComponentType } from 'react';

import type { Message } from '../../api/api.gen';
import type { AppState, SyncFeature } from '../../sync/types';
import type { LucideIcon } from '../../ui/Icon';
import type { MenuItem } from '../../ui/sheets/useSheets';

/** The parameters of each screen. A feature adds its own by declaration merging. */
export interface Routes {
  Home: { screen: string; params?: object } | undefined;
}

export type RouteParams = Pick<Routes, keyof Routes>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Which screens the navigator holds. */
export type Stage = 'signedOut' | 'withoutOrg' | 'member';

interface ScreenDefinition {
  name: keyof Routes;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Each screen has its own props.
  component: ComponentType<any>;
  /** Only `member` when absent. The first screen of a stage opens first. */
  stages?: Stage[];
  /** Do not present a screen as a native modal: sheets and toasts would be hidden behind it. */
  options?: NativeStackNavigationOptions;
}

export interface TabDefinition {
  name: string;
  icon: LucideIcon;
  component: ComponentType;
  selectBadgeCount: (state: AppState) => number;
}

/** Everything that a feature adds to the app. */
export interface Feature extends SyncFeature {
  screens?: ScreenDefinition[];
  tab?: TabDefinition;
  /** A QuickActionCard at the top of the Workspaces tab. */
  HomeCard?: ComponentType;
  /** A rounded Banner above the workspace list. It renders nothing when it has nothing to say. */
  HomeNotice?: ComponentType;
  /** A section below the workspace list. */
  HomeSection?: ComponentType;
  /** Mounted inside the navigation container for as long as a member is signed in. */
  MemberEffects?: ComponentType;
  /** Mounted while the user is signed out or belongs to no organization. */
  NonMemberEffects?: ComponentType;
  /** Items for the long-press sheet of a stored message that is not deleted. */
  getMessageActions?: (context: {
    message: Message;
    navigation: AppNavigation;
    isReadOnly: boolean;
    isOwn: boolean;
  }) => MenuItem[];
  /** Shown above those items. */
  MessageSheetHeader?: ComponentType<{ message: Message; close: () => void }>;
  /** Shown under each stored message. */
  MessageFooter?: ComponentType<{ message: Message }>;
}

export const FeaturesContext = createContext<Feature[]>([]);

export function useFeatures(): Feature[] {
  return use(FeaturesContext);
}
