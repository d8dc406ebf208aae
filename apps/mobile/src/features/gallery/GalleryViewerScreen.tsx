import { useMemo } from 'react';

import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { UnavailableState } from '../common/UnavailableState';
import { MediaViewer } from '../media/viewer/MediaViewer';
import { galleryApi } from './galleryApi';
import { ItemDetails } from './ItemDetails';
import { flattenItems, getItemId } from './items';

/** Swipes through the list that the grid below has loaded, and loads its next pages. */
export function GalleryViewerScreen({ route, navigation }: ScreenProps<'GalleryViewer'>) {
  const query = galleryApi.useGalleryPagesInfiniteQuery(route.params.query, { refetchOnMountOrArgChange: false });
  const pages = query.currentData?.pages;
  const items = useMemo(() => flattenItems(pages ?? []).map((item) => ({ ...item, id: getItemId(item) })), [pages]);

  if (items.length === 0) {
    return (
      <MemberScreen>
        <QueryBoundary query={query}>
          {() => <UnavailableState text="It was deleted, or you no longer have access to it." />}
        </QueryBoundary>
      </MemberScreen>
    );
  }
  return (
    <MediaViewer
      items={items}
      initialId={route.params.itemId}
      onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
      renderFooter={(item) => <ItemDetails item={item} />}
      onClose={() => navigation.goBack()}
    />
  );
}
