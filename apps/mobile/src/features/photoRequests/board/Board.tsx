import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoRequest, PhotoRequestResponse } from '../../../api/api.gen';
import { useRefetchOnEvents } from '../../../sync/useRefetchOnEvents';
import { Chip, ChipRow } from '../../../ui/Chip';
import { List } from '../../../ui/List';
import { NoMatches } from '../../../ui/NoMatches';
import { spacing } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useServerNow } from '../../common/account';
import { QueryBoundary } from '../../common/QueryBoundary';
import { useDirectory } from '../../org/directory';
import { MISSING_REQUEST_TEXT } from '../labels';
import { photoRequestApi } from '../photoRequestApi';
import { RequestSkeleton } from '../RequestSkeleton';
import { isOpen, isPastDue } from '../status';
import { BoardBar } from './BoardBar';
import { sortResponses } from './boardOrder';
import { BoardSummary } from './BoardSummary';
import { LocationTile } from './LocationTile';

interface BoardFilter {
  label: string;
  matches: (response: PhotoRequestResponse) => boolean;
}

const ALL_FILTER: BoardFilter = { label: 'All', matches: () => true };
const FILTERS: BoardFilter[] = [
  ALL_FILTER,
  { label: 'Missing', matches: isOpen },
  { label: 'To review', matches: ({ status }) => status === 'submitted' },
  { label: 'Approved', matches: ({ status }) => status === 'approved' },
  { label: "Can't do", matches: ({ status }) => status === 'declined' },
];

export function Board({ request }: { request: PhotoRequest }) {
  const now = useServerNow();
  const { locations } = useDirectory();
  const query = photoRequestApi.useGetPhotoBoardQuery({ id: request.id });
  useRefetchOnEvents(query, ['location.updated']);
  const [filter, setFilter] = useState(ALL_FILTER);
  const columnCount = useHasLargeText() ? 1 : 2;
  const items = query.currentData?.items;
  const responses = useMemo(() => sortResponses(items ?? [], locations), [items, locations]);

  const header = (
    <>
      <BoardSummary request={request} responses={responses} isOverdue={isPastDue(request, now)} />
      <View style={styles.filters}>
        <ChipRow>
          {FILTERS.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
  const emptyState = (
    <NoMatches
      text="No location has this status right now."
      clearLabel="Show all"
      onClear={() => setFilter(ALL_FILTER)}
    />
  );

  return (
    <QueryBoundary query={query} skeleton={<RequestSkeleton />} missingText={MISSING_REQUEST_TEXT}>
      {() => (
        <>
          <List<PhotoRequestResponse>
            query={query}
            data={responses.filter(filter.matches)}
            numColumns={columnCount}
            extraData={now}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            renderItem={({ item, index }) => (
              <View style={[styles.cell, columnCount === 2 && (index % 2 === 0 ? styles.leftCell : styles.rightCell)]}>
                <LocationTile response={item} dueAt={request.dueAt} now={now} />
              </View>
            )}
          />
          <BoardBar request={request} responses={responses} />
        </>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: spacing.sm },
  cell: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  leftCell: { paddingRight: 6 },
  rightCell: { paddingLeft: 6 },
});
