import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Broadcast } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { formatDayAndTime } from '../../../ui/dates';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { radii } from '../../../ui/tokens';
import { useServerNow } from '../../common/account';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { UnavailableState } from '../../common/UnavailableState';
import { useAudienceName } from '../audience';
import { useBroadcastQuery } from '../broadcastApi';
import { getKindLabel } from '../labels';
import { selectStatus } from '../status';
import { useRetractionText } from '../useRetractionText';
import { ReceivedBroadcast } from './ReceivedBroadcast';
import { SenderActions } from './SenderActions';
import { SentBroadcast } from './SentBroadcast';

function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="75%" height={24} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="60%" height={14} />
      <SkeletonBlock height={160} radius={radii.card} />
    </Skeleton>
  );
}

function RetractedBroadcast({ broadcast }: { broadcast: Broadcast }) {
  const text = `${useRetractionText(broadcast)} There is nothing you need to do.`;
  return <UnavailableState icon={Undo2} title="Withdrawn" text={text} />;
}

function DetailBody({ broadcast }: { broadcast: Broadcast }) {
  const status = useAppSelector((state) => selectStatus(state, broadcast));
  if (status === 'retracted') return <RetractedBroadcast broadcast={broadcast} />;
  if (status !== 'sent') return <ReceivedBroadcast key={broadcast.id} broadcast={broadcast} status={status} />;
  // The stats follow the broadcast in their own event.
  return broadcast.stats ? (
    <SentBroadcast key={broadcast.id} broadcast={broadcast} stats={broadcast.stats} />
  ) : (
    <DetailSkeleton />
  );
}

export function BroadcastDetailScreen({ route }: ScreenProps<'BroadcastDetail'>) {
  const now = useServerNow();
  const query = useBroadcastQuery(route.params.broadcastId);
  const broadcast = query.currentData;
  const audienceName = useAudienceName(broadcast ?? { audience: 'all', teamIds: [] });
  return (
    <MemberScreen
      title={broadcast ? getKindLabel(broadcast) : 'Broadcast'}
      subtitle={broadcast && `${formatDayAndTime(broadcast.createdAt, now)} · to ${audienceName}`}
      actions={broadcast?.stats && !broadcast.retractedAt && <SenderActions broadcastId={broadcast.id} />}
    >
      <QueryBoundary
        query={query}
        skeleton={<DetailSkeleton />}
        missingText="This broadcast wasn't sent to you, or it no longer exists."
      >
        {(loadedBroadcast) => <DetailBody broadcast={loadedBroadcast} />}
      </QueryBoundary>
    </MemberScreen>
  );
}
