import Camera from 'lucide-react-native/icons/camera';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';

import type { GalleryItem } from '../../api/api.gen';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../common/feature';
import { PostDetails } from '../media/viewer/PostDetails';
import { useWorkspaces } from '../workspaces/useWorkspaces';

function SourceButton({
  item: { source, sourceId, topicId = '', sequence, photoRequestId = '' },
}: {
  item: GalleryItem;
}) {
  const navigation = useAppNavigation();
  switch (source) {
    case 'message':
      return (
        <Button
          label="Show in chat"
          icon={MessageSquare}
          variant="secondary"
          onPress={() => navigation.push('Chat', { topicId, sequence })}
        />
      );
    case 'photo_request':
      return (
        <Button
          label="Open photo request"
          icon={Camera}
          variant="secondary"
          onPress={() => navigation.push('PhotoRequest', { photoRequestId })}
        />
      );
    case 'broadcast':
      return (
        <Button
          label="Open broadcast"
          icon={Megaphone}
          variant="secondary"
          onPress={() => navigation.push('BroadcastDetail', { broadcastId: sourceId })}
        />
      );
  }
}

/** Who posted an item, with the way to its source. */
export function ItemDetails({ item }: { item: GalleryItem }) {
  const workspace = useWorkspaces().find(({ id }) => id === item.workspaceId);
  return (
    <PostDetails post={item} workspaceName={workspace?.name}>
      <SourceButton item={item} />
    </PostDetails>
  );
}
