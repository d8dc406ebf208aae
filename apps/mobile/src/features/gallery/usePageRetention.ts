import { useEffect } from 'react';

import { useAppDispatch } from '../../sync/hooks';
import { galleryApi, type GalleryQuery } from './galleryApi';

const RETAINED_PAGE_COUNT = 3;

/** Frees the later pages of a list when it leaves the screen. Its next mount would otherwise fetch each one again. */
export function usePageRetention(query: GalleryQuery): void {
  const dispatch = useAppDispatch();
  const queryJson = JSON.stringify(query);
  useEffect(() => {
    const dropLaterPages = galleryApi.util.updateQueryData(
      'galleryPages',
      JSON.parse(queryJson) as GalleryQuery,
      (data) => {
        data.pages.splice(RETAINED_PAGE_COUNT);
        data.pageParams.splice(RETAINED_PAGE_COUNT);
      },
    );
    return () => void dispatch(dropLaterPages);
  }, [dispatch, queryJson]);
}
