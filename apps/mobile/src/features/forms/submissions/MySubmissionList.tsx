import Send from 'lucide-react-native/icons/send';

import { flattenPages } from '../../../api/paging';
import { useAppSelector } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { useServerNow } from '../../common/account';
import { QueryBoundary } from '../../common/QueryBoundary';
import { useIsReadOnly } from '../../org/trial';
import { formApi } from '../formApi';
import { selectQueuedSubmissions } from '../outboxOperations';
import { OwnRow } from './SubmissionRow';

export function MySubmissionList({ onChooseForm }: { onChooseForm: () => void }) {
  const query = formApi.useSubmissionPagesInfiniteQuery('mine');
  const queuedItems = useAppSelector(selectQueuedSubmissions);
  const isReadOnly = useIsReadOnly();
  const now = useServerNow();
  const stored = query.currentData && flattenPages(query.currentData.pages);
  // The event of a stored submission can arrive before its item leaves the outbox.
  const unsentItems = queuedItems.filter(({ clientId }) => !stored?.some(({ id }) => id === clientId)).reverse();
  const rows = stored || unsentItems.length > 0 ? [...unsentItems, ...(stored ?? [])] : undefined;
  return (
    <QueryBoundary query={{ ...query, currentData: rows }}>
      {(data) => (
        <List
          query={query}
          data={data}
          keyExtractor={(item) => ('payload' in item ? item.clientId : item.id)}
          renderItem={({ item }) => <OwnRow item={item} now={now} />}
          ListEmptyComponent={
            <EmptyState icon={Send} title="Nothing sent yet" text="Your requests appear here, with each decision.">
              {!isReadOnly && <Button label="Choose a form" onPress={onChooseForm} />}
            </EmptyState>
          }
        />
      )}
    </QueryBoundary>
  );
}
