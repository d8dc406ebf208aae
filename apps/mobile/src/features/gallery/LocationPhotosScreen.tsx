import ImageOff from 'lucide-react-native/icons/image-off';

import { EmptyState } from '../../ui/EmptyState';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { CHANNEL_LABELS, useLocation } from '../org/directory';
import { PhotoGrid } from './PhotoGrid';
import { PostPhotoButton } from './PostPhotoActions';

export function LocationPhotosScreen({ route }: ScreenProps<'LocationPhotos'>) {
  const { locationId } = route.params;
  const location = useLocation(locationId);
  return (
    <MemberScreen title={location?.name ?? 'Location'} subtitle={location && CHANNEL_LABELS[location.channel]}>
      <PhotoGrid
        filters={{ locationId }}
        emptyState={
          <EmptyState
            icon={ImageOff}
            tone="neutral"
            title="No photos shared with you"
            text="Photos of this location appear here when they are posted in a workspace that you belong to."
          >
            <PostPhotoButton locationId={locationId} />
          </EmptyState>
        }
      />
    </MemberScreen>
  );
}
