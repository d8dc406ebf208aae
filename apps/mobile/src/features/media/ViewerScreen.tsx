import type { ScreenProps } from '../common/feature';
import { MediaViewer } from './viewer/MediaViewer';
import { PostDetails } from './viewer/PostDetails';

export function ViewerScreen({ navigation, route }: ScreenProps<'Viewer'>) {
  const items = route.params.attachments.map((attachment) => ({ id: attachment.id, attachment }));
  return (
    <MediaViewer
      items={items}
      initialId={route.params.initialId}
      renderFooter={({ attachment: { post } }) => post && <PostDetails post={post} />}
      onClose={() => navigation.goBack()}
    />
  );
}
