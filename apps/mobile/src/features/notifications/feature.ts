import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import type { Feature } from '../common/feature';
import { NotificationCleanup } from './NotificationCleanup';
import { NotificationEffects } from './NotificationEffects';
import { PermissionNotice } from './PermissionNotice';

export const notificationsFeature: Feature = {
  HomeNotice: PermissionNotice,
  MemberEffects: NotificationEffects,
  NonMemberEffects: NotificationCleanup,
  onSignOut: callEndpoint(api.endpoints.unregisterPushToken, undefined),
};
