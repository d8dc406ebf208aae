import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { ChoiceRow } from '../ChoiceRow';
import { List } from '../List';
import { NoMatches } from '../NoMatches';
import { SearchField } from '../SearchField';
import { SectionHeader } from '../SectionHeader';
import { createSearchFilter } from '../strings';
import { spacing } from '../tokens';

export interface PickerOption {
  id: string;
  title: string;
  subtitle?: string;
  /** Consecutive options with the same section share a header. */
  section?: string;
  leading?: ReactNode;
}

export interface PickerOptions {
  options: PickerOption[];
  selectedIds: string[];
  isMultiple?: boolean;
  /** Rows that select several options at once, such as a whole team. */
  groups?: (PickerOption & { optionIds: string[] })[];
  /** Gets one ID, or every selected ID when `isMultiple`. */
  onPick: (ids: string[]) => void;
}

type Row = PickerOption & { optionIds?: string[] };

export function PickerContent({
  options,
  groups,
  selectedIds,
  isMultiple,
  onPick,
  hasSearch,
  close,
}: PickerOptions & { hasSearch: boolean; close: () => void }) {
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState(() => new Set(selectedIds));
  const filterRows = useMemo(
    () => createSearchFilter<Row>([...(groups ?? []), ...options], (row) => `${row.title} ${row.subtitle ?? ''}`),
    [groups, options],
  );
  const rows = useMemo(() => filterRows(searchText), [filterRows, searchText]);

  function finish(ids: string[]) {
    close();
    onPick(ids);
  }

  function renderRow(row: Row, index: number) {
    const ids = row.optionIds ?? [row.id];
    const isChecked = ids.every((id) => selection.has(id));
    const toggleRow = () =>
      setSelection(new Set(isChecked ? [...selection].filter((id) => !ids.includes(id)) : [...selection, ...ids]));
    return (
      <>
        {row.section !== undefined && row.section !== rows[index - 1]?.section && <SectionHeader title={row.section} />}
        <ChoiceRow
          role={isMultiple ? 'checkbox' : 'radio'}
          title={row.title}
          subtitle={row.subtitle}
          leading={row.leading}
          isChecked={isChecked}
          onPress={isMultiple ? toggleRow : () => finish(ids)}
        />
      </>
    );
  }

  const doneButton = (
    <Button
      label={selection.size > 0 ? `Done · ${selection.size} selected` : 'Done'}
      onPress={() => finish([...selection])}
    />
  );
  if (!hasSearch) {
    return (
      <>
        {rows.map((row, index) => (
          <Fragment key={row.id}>{renderRow(row, index)}</Fragment>
        ))}
        {isMultiple && <View style={styles.inset}>{doneButton}</View>}
      </>
    );
  }
  return (
    <>
      <View style={styles.inset}>
        <SearchField placeholder="Search" value={searchText} onChangeText={setSearchText} />
      </View>
      <List
        data={rows}
        extraData={selection}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListEmptyComponent={<NoMatches onClear={() => setSearchText('')} />}
      />
      {isMultiple && <BottomBar>{doneButton}</BottomBar>}
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
