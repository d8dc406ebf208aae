import type { Feature } from '../common/feature';
import { HomeScreen } from './HomeScreen';

export const homeFeature: Feature = { screens: [{ name: 'Home', component: HomeScreen }] };
