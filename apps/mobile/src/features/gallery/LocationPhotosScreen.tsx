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
            title="No photos yet"
            text="Photos tagged with this location in your workspaces appear here."
          >
            <PostPhotoButton locationId={locationId} />
          </EmptyState>
        }
      />
    </MemberScreen>
  );
}
