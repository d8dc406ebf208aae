import CheckCheck from 'lucide-react-native/icons/check-check';

import type { Submission } from '../../../api/api.gen';
import { flattenPages } from '../../../api/paging';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useServerNow } from '../../common/account';
import { QueryBoundary, useRetryOnReconnect } from '../../common/QueryBoundary';
import { formApi } from '../formApi';
import { ReviewRow } from './SubmissionRow';

/** A string is the title of a section. */
type Row = Submission | string;

function buildSection(title: string, submissions: Submission[]): Row[] {
  return submissions.length > 0 ? [title, ...submissions] : [];
}

/** What awaits the member's decision, and after its last page, what no longer does. */
export function ApprovalList() {
  const pendingQuery = formApi.useSubmissionPagesInfiniteQuery('pending');
  const closedQuery = formApi.useSubmissionPagesInfiniteQuery('closed');
  const now = useServerNow();
  useRetryOnReconnect(closedQuery);
  const closed = pendingQuery.hasNextPage ? [] : flattenPages(closedQuery.currentData?.pages ?? []);
  const query = {
    ...(pendingQuery.hasNextPage ? pendingQuery : closedQuery),
    refetch: () => Promise.all([pendingQuery.refetch(), closedQuery.refetch()]),
  };
  return (
    <QueryBoundary query={pendingQuery}>
      {({ pages }) => {
        const pending = flattenPages(pages);
        return (
          <List
            query={query}
            data={[...buildSection('Waiting for you', pending), ...buildSection('Earlier', closed)]}
            keyExtractor={(row) => (typeof row === 'string' ? row : `${row.id}:${row.status}`)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === 'string' ? <SectionHeader title={item} /> : <ReviewRow submission={item} now={now} />
            }
            ListHeaderComponent={
              pending.length === 0 && !pendingQuery.hasNextPage ? (
                <EmptyState
                  icon={CheckCheck}
                  title="Nothing to approve"
                  text="Requests from your team appear here as they are sent."
                />
              ) : null
            }
          />
        );
      }}
    </QueryBoundary>
  );
}
