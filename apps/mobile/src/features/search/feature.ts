import type { Feature } from '../common/feature';
import { searchApi } from './searchApi';
import { SearchScreen } from './SearchScreen';

declare module '../common/feature' {
  interface Routes {
    Search: undefined;
  }
}

export const searchFeature: Feature = {
  screens: [{ name: 'Search', component: SearchScreen }],
  transientEndpoints: [searchApi.endpoints.searchPages.name],
};
