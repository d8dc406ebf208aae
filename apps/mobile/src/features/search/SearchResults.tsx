import SearchX from 'lucide-react-native/icons/search-x';

import type { SearchResult, SearchType } from '../../api/api.gen';
import { flattenPages } from '../../api/paging';
import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListSkeleton } from '../../ui/Skeleton';
import { useServerNow } from '../common/account';
import { useAppNavigation, type AppNavigation } from '../common/feature';
import { QueryBoundary } from '../common/QueryBoundary';
import { ResultRow } from './ResultRow';
import { searchApi } from './searchApi';
import { useRecentSearches } from './useRecentSearches';

function openSource(navigation: AppNavigation, { source, sourceId, topicId = '', sequence }: SearchResult): void {
  switch (source) {
    case 'message':
      return navigation.push('Chat', { topicId, sequence });
    case 'task':
      return navigation.push('TaskDetail', { taskId: sourceId });
    case 'formTemplate':
      return navigation.push('FillForm', { templateId: sourceId });
    case 'formSubmission':
      return navigation.push('SubmissionDetail', { submissionId: sourceId });
    case 'broadcast':
      return navigation.push('BroadcastDetail', { broadcastId: sourceId });
  }
}

interface SearchResultsProps {
  text: string;
  type: SearchType | undefined;
  onClearType: () => void;
}

export function SearchResults({ text, type, onClearType }: SearchResultsProps) {
  const navigation = useAppNavigation();
  const now = useServerNow();
  const recentSearches = useRecentSearches();
  const query = searchApi.useSearchPagesInfiniteQuery({ q: text, type });
  useRefetchOnEvents(query, ['message.deleted', 'broadcast.retracted', 'access.changed']);

  function openResult(result: SearchResult) {
    recentSearches.add(text);
    openSource(navigation, result);
  }

  const noMatches = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      text={`Nothing contains “${text}”. Check the spelling, or try fewer words.`}
    >
      {type && <Button label="Search everything" variant="secondary" onPress={onClearType} />}
    </EmptyState>
  );

  // The previous results stay while the next ones load, so that typing does not flash the skeleton.
  return (
    <QueryBoundary query={{ ...query, currentData: query.isFetching ? query.data : query.currentData }}>
      {({ pages }) => (
        <List
          // New results start at the top.
          key={pages[0]?.items[0]?.id}
          query={query}
          data={flattenPages(pages)}
          keyExtractor={(result) => result.id}
          getItemType={(result) => result.type}
          renderItem={({ item }) => <ResultRow result={item} now={now} onPress={() => openResult(item)} />}
          ListEmptyComponent={query.currentData ? noMatches : <ListSkeleton />}
        />
      )}
    </QueryBoundary>
  );
}
