import type { Feature } from '../common/feature';

export const notificationsFeature: Feature = {};
