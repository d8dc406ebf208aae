import { adminFeature } from '../features/admin/feature';
import { authFeature } from '../features/auth/feature';
import { broadcastsFeature } from '../features/broadcasts/feature';
import { chatFeature } from '../features/chat/feature';
import type { Feature } from '../features/common/feature';
import { conversationsFeature } from '../features/conversations/feature';
import { formsFeature } from '../features/forms/feature';
import { galleryFeature } from '../features/gallery/feature';
import { homeFeature } from '../features/home/feature';
import { mediaFeature } from '../features/media/feature';
import { notificationsFeature } from '../features/notifications/feature';
import { onboardingFeature } from '../features/onboarding/feature';
import { orgFeature } from '../features/org/feature';
import { outboxFeature } from '../features/outbox/feature';
import { photoRequestsFeature } from '../features/photoRequests/feature';
import { preferencesFeature } from '../features/preferences/feature';
import { reactionsFeature } from '../features/reactions/feature';
import { reportsFeature } from '../features/reports/feature';
import { searchFeature } from '../features/search/feature';
import { settingsFeature } from '../features/settings/feature';
import { tasksFeature } from '../features/tasks/feature';
import { workspacesFeature } from '../features/workspaces/feature';

/** The order sets that of the tabs, the Home cards and notices, and each stage's first screen. */
export const features: Feature[] = [
  authFeature,
  onboardingFeature,
  homeFeature,
  orgFeature,
  workspacesFeature,
  chatFeature,
  conversationsFeature,
  reactionsFeature,
  outboxFeature,
  mediaFeature,
  broadcastsFeature,
  photoRequestsFeature,
  tasksFeature,
  formsFeature,
  galleryFeature,
  searchFeature,
  notificationsFeature,
  preferencesFeature,
  reportsFeature,
  adminFeature,
  settingsFeature,
];
