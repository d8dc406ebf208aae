import Store from 'lucide-react-native/icons/store';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel } from '../../api/api.gen';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { NoMatches } from '../../ui/NoMatches';
import { SectionHeader } from '../../ui/SectionHeader';
import { usePicker } from '../../ui/sheets/usePicker';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useHasRole, useServerNow } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { QueryBoundary } from '../common/QueryBoundary';
import { CHANNEL_LABELS, CHANNELS, useDirectory, useDirectoryQuery } from '../org/directory';
import { galleryApi } from './galleryApi';
import { LocationRow, LocationRowsSkeleton } from './LocationRow';
import { buildOverviewRows, getFreshness, SORT_LABELS, type OverviewSort } from './overviewRows';
import { useSeenMarker } from './useSeenMarker';

const SORT_OPTIONS = Object.entries(SORT_LABELS).map(([id, title]) => ({ id, title }));

function NoLocations() {
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const text = isAdmin
    ? 'Add your stores, counters and stalls to see how each one looks now.'
    : 'Once an admin adds locations, you see how each one looks here.';
  return (
    <EmptyState icon={Store} title="No locations yet" text={text}>
      {isAdmin && <Button label="Add location" onPress={() => navigation.navigate('EditLocation')} />}
    </EmptyState>
  );
}

/** Shown whether or not unreadable photos exist, so that it reveals nothing about them. */
function AccessNote() {
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  return (
    <View style={styles.note}>
      <Text variant="secondary" color="textMuted" align="center">
        Photos in workspaces that you don&apos;t belong to aren&apos;t shown.
      </Text>
      {isAdmin && (
        <Button label="Manage workspaces" variant="text" onPress={() => navigation.navigate('ManageWorkspaces')} />
      )}
    </View>
  );
}

/** One row for each location, with its latest image. */
export function ChannelOverview() {
  const [channel, setChannel] = useState<Channel>();
  const [sort, setSort] = useState<OverviewSort>('newest');
  const showPicker = usePicker();
  const now = useServerNow();
  const { locations } = useDirectory();
  const directoryQuery = useDirectoryQuery();
  const query = galleryApi.useListLatestImagesQuery();
  const latestImages = query.currentData?.items;
  useSeenMarker(latestImages?.[0]);

  const rows = useMemo(() => {
    const shownLocations = Object.values(locations).filter(
      (location) => !location.deletedAt && (!channel || location.channel === channel),
    );
    return buildOverviewRows(shownLocations, latestImages ?? [], sort);
  }, [locations, latestImages, channel, sort]);

  const recentCount = rows.filter((row) => getFreshness(row, now) !== 'stale').length;
  const summary = recentCount < rows.length ? `Recent photos from ${recentCount} of ${rows.length}` : 'All up to date';
  const pickSort = () =>
    showPicker({
      title: 'Sort by',
      options: SORT_OPTIONS,
      selectedIds: [sort],
      onPick: ([id]) => setSort(id as OverviewSort),
    });

  const emptyState = channel ? (
    <NoMatches
      text="No location sells through this channel."
      clearLabel="Show all"
      onClear={() => setChannel(undefined)}
    />
  ) : (
    <NoLocations />
  );

  return (
    <>
      <ChipRow>
        <Chip label="All" isSelected={!channel} onPress={() => setChannel(undefined)} />
        {CHANNELS.map((option) => (
          <Chip
            key={option}
            label={CHANNEL_LABELS[option]}
            isSelected={option === channel}
            onPress={() => setChannel(option)}
          />
        ))}
      </ChipRow>
      {/* Without the directory, an empty list would read as "No locations yet". */}
      <QueryBoundary<unknown>
        query={directoryQuery.currentData ? query : directoryQuery}
        skeleton={<LocationRowsSkeleton />}
      >
        {() => (
          <List
            key={`${channel}:${sort}`}
            query={query}
            data={rows}
            keyExtractor={(row) => row.location.id}
            renderItem={({ item }) => <LocationRow row={item} now={now} />}
            ListHeaderComponent={
              rows.length > 0 ? <SectionHeader title={summary} action={{ label: 'Sort', onPress: pickSort }} /> : null
            }
            ListHeaderComponentStyle={styles.header}
            ListFooterComponent={recentCount < rows.length ? <AccessNote /> : null}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({ header: { marginTop: -4 }, note: { padding: spacing.lg } });
