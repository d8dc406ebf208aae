import Camera from 'lucide-react-native/icons/camera';

import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';
import { useAppNavigation } from '../common/feature';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { AnswerStatus } from './answer/AnswerStatus';
import { describeProgress } from './labels';
import { isUnavailable, usePhotoRequestQuery } from './photoRequestApi';
import { StatusRow } from './StatusRow';

/** The way from a directive to its photo request. */
export function RequestLink({ photoRequestId }: { photoRequestId: string }) {
  const navigation = useAppNavigation();
  const query = usePhotoRequestQuery(photoRequestId);
  useRetryOnReconnect(query);
  useRefetchOnEvents(query, ['photo_response.updated']);
  const request = query.currentData;
  const openRequest = () => navigation.navigate('PhotoRequest', { photoRequestId });

  if (isUnavailable(query)) {
    const detail = 'This asks other locations for a photo.';
    return <StatusRow icon={Camera} tone="neutral" label="No photo needed from you" detail={detail} />;
  }
  if (request?.response && !request.progress)
    return <AnswerStatus request={request} response={request.response} onPress={openRequest} />;
  const detail = request?.progress ? describeProgress(request.progress).label : 'Open it to see what is needed.';
  return <StatusRow icon={Camera} tone="primary" label="Photo request" detail={detail} onPress={openRequest} />;
}
