import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/press';
import { renderScreen } from '../../../test/renderScreen';
import { QueryBoundary } from './QueryBoundary';

async function renderNestedStaleQueries() {
  const buildStaleQuery = () => ({ currentData: 'cached', isError: true, refetch: jest.fn() });
  const [outerQuery, innerQuery] = [buildStaleQuery(), buildStaleQuery()];
  await renderScreen(() => (
    <QueryBoundary query={outerQuery}>
      {() => <QueryBoundary query={innerQuery}>{() => null}</QueryBoundary>}
    </QueryBoundary>
  ));
  outerQuery.refetch.mockClear();
  innerQuery.refetch.mockClear();
  return { outerQuery, innerQuery };
}

test('nested queries that fail to refresh show one banner', async () => {
  await renderNestedStaleQueries();

  expect(await screen.findAllByText("Couldn't refresh.")).toHaveLength(1);
});

test('the banner retries the nested query too', async () => {
  const { outerQuery, innerQuery } = await renderNestedStaleQueries();

  await pressControl(/Try again/);

  expect(outerQuery.refetch).toHaveBeenCalledTimes(1);
  expect(innerQuery.refetch).toHaveBeenCalledTimes(1);
});
