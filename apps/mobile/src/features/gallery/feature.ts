import type { Feature } from '../common/feature';

export const galleryFeature: Feature = {};
