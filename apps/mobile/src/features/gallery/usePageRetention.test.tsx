import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { startSync } from '../../../test/startSync';
import { galleryApi } from './galleryApi';
import { usePageRetention } from './usePageRetention';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a list that leaves the screen keeps its first three pages', async () => {
  const { store } = await startSync();
  const pageParams = [null, 'b', 'c', 'd', 'e'];
  const value = { pageParams, pages: pageParams.map(() => ({ items: [] })) };
  store.dispatch(galleryApi.util.upsertQueryEntries([{ endpointName: 'galleryPages', arg: {}, value }]));
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { unmount } = await renderHook(() => usePageRetention({}), { wrapper });

  await unmount();

  expect(galleryApi.endpoints.galleryPages.select({})(store.getState()).data.pageParams).toEqual([null, 'b', 'c']);
});
