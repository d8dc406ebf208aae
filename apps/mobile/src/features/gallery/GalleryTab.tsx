import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../ui/EmptyState';
import { NoMatches } from '../../ui/NoMatches';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import { TabScreen } from '../home/TabScreen';
import { ChannelOverview } from './ChannelOverview';
import { FilterChips } from './FilterChips';
import { hasFilters, type GalleryFilters } from './filters';
import { PhotoGrid } from './PhotoGrid';
import { PostPhotoButton } from './PostPhotoActions';

const VIEWS = [
  { value: 'photos', label: 'Photos' },
  { value: 'locations', label: 'By location' },
] as const;

export function GalleryTab() {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('photos');
  const [filters, setFilters] = useState<GalleryFilters>({});

  const emptyState = hasFilters(filters) ? (
    <NoMatches text="No photo or video fits these filters." clearLabel="Clear filters" onClear={() => setFilters({})} />
  ) : (
    <EmptyState
      icon={Images}
      title="No photos yet"
      text="Photos and videos from your chats and broadcasts appear here."
    >
      <PostPhotoButton />
    </EmptyState>
  );

  return (
    <TabScreen title="Gallery">
      <View style={styles.views}>
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'photos' ? (
        <>
          <FilterChips filters={filters} onChange={setFilters} />
          <PhotoGrid filters={filters} emptyState={emptyState} />
        </>
      ) : (
        <ChannelOverview />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
});
