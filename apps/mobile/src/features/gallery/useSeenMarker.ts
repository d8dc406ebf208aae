import { api, type GalleryItem } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { useSeenEffect } from '../common/useSeenEffect';

/** Moves the member's marker to `newestItem` while it is on screen. */
export function useSeenMarker(newestItem: GalleryItem | undefined): void {
  const dispatch = useAppDispatch();
  useSeenEffect(newestItem?.createdAt, (seenAt) =>
    dispatch(callEndpoint(api.endpoints.markGallerySeen, { gallerySeenInput: { seenAt } })),
  );
}
