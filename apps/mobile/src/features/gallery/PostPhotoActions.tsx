import Camera from 'lucide-react-native/icons/camera';

import { Button } from '../../ui/Button';
import { useCurrentMember } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { QuickActionCard } from '../home/QuickActionCard';
import { useAttachmentPicker } from '../media/useAttachmentPicker';
import { useLocation } from '../org/directory';
import { useIsReadOnly } from '../org/trial';
import { useDestination, usePhotoDraft } from './postPhoto';

/**
 * `startPost` opens the camera and then the PostPhoto screen.
 * The destination's topics load now, so that posting also works offline.
 */
function usePostPhoto(locationId: string | undefined) {
  const navigation = useAppNavigation();
  const { draft, updateDraft } = usePhotoDraft();
  const { workspace } = useDestination();
  const isReadOnly = useIsReadOnly();
  const { openCamera } = useAttachmentPicker({
    accepts: 'photos',
    maxCount: 1,
    onPicked: ([photo]) => {
      updateDraft({ photo, locationId, workspaceId: undefined, topicId: undefined });
      navigation.navigate('PostPhoto');
    },
  });
  // The draft holds a photo only when the app was closed before it was posted.
  const hasUnsentPhoto = draft.photo !== undefined;
  return {
    startPost: hasUnsentPhoto ? () => navigation.navigate('PostPhoto') : openCamera,
    hasUnsentPhoto,
    canPost: !isReadOnly && workspace !== undefined,
  };
}

export function PostPhotoCard() {
  const { locationId } = useCurrentMember();
  const location = useLocation(locationId);
  const { startPost, hasUnsentPhoto, canPost } = usePostPhoto(locationId);
  return (
    <QuickActionCard
      icon={Camera}
      title="Post a photo"
      subtitle={hasUnsentPhoto ? 'Not sent yet' : (location?.name ?? 'Camera')}
      disabled={!canPost}
      onPress={startPost}
    />
  );
}

/** Preselects `locationId`, or else the member's own location. Renders nothing for a member who cannot post. */
export function PostPhotoButton({ locationId }: { locationId?: string }) {
  const member = useCurrentMember();
  const { startPost, canPost } = usePostPhoto(locationId ?? member.locationId);
  return canPost && <Button label="Post a photo" icon={Camera} onPress={startPost} />;
}
