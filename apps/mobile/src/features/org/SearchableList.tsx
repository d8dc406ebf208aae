import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { List } from '../../ui/List';
import { NoMatches } from '../../ui/NoMatches';
import { SearchField } from '../../ui/SearchField';
import { createSearchFilter } from '../../ui/strings';
import { QueryBoundary } from '../common/QueryBoundary';
import { useDirectoryQuery } from './directory';
import { SettingsInset } from './SettingsList';

const MAX_ITEMS_WITHOUT_SEARCH = 10;

interface SearchableListProps<Item> {
  items: Item[];
  searchLabel: string;
  /** Keep its identity stable: a new function normalizes every text again. */
  getSearchText: (item: Item) => string;
  filters?: { chips: ReactNode; isMatch: (item: Item) => boolean; clear: () => void };
  renderRow: (item: Item, previousItem: Item | undefined) => ReactElement;
  /** Shown when `items` is empty. */
  emptyState?: ReactElement;
}

/** One table of the directory, searched on the phone so that it is instant and works offline. */
export function SearchableList<Item extends { id: string }>(props: SearchableListProps<Item>) {
  const { items, searchLabel, getSearchText, filters, renderRow, emptyState } = props;
  const query = useDirectoryQuery();
  const [searchText, setSearchText] = useState('');
  const searchItems = useMemo(() => createSearchFilter(items, getSearchText), [getSearchText, items]);
  const rows = searchItems(useDeferredValue(searchText)).filter((item) => filters?.isMatch(item) ?? true);
  const hasSearch = filters !== undefined || searchText !== '' || items.length > MAX_ITEMS_WITHOUT_SEARCH;

  function clearFilters() {
    setSearchText('');
    filters?.clear();
  }

  const noMatches = (
    <NoMatches text="Check the spelling, or try fewer filters." clearLabel="Clear filters" onClear={clearFilters} />
  );
  return (
    <QueryBoundary query={query}>
      {() => (
        <>
          {hasSearch && (
            <SettingsInset>
              <SearchField placeholder={searchLabel} value={searchText} onChangeText={setSearchText} />
            </SettingsInset>
          )}
          {filters?.chips}
          <List
            query={query}
            data={rows}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => renderRow(item, rows[index - 1])}
            ListEmptyComponent={items.length > 0 ? noMatches : emptyState}
          />
        </>
      )}
    </QueryBoundary>
  );
}
