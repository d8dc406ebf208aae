import type { Feature } from '../common/feature';

export const adminFeature: Feature = {};
