import { useAppSelector } from '../../../sync/hooks';
import { selectCurrentMemberId, selectTaskItems } from '../selectors';
import { convertItemToEntry } from './timeline';
import { TimelineRow } from './TimelineRow';

/** The member's queued and failed writes to a task, as timeline rows. */
export function UnsentEntries({ taskId, now }: { taskId: string; now: number }) {
  const memberId = useAppSelector(selectCurrentMemberId);
  return useAppSelector(selectTaskItems)
    .filter((item) => item.payload.taskId === taskId)
    .map((item) => <TimelineRow key={item.clientId} entry={convertItemToEntry(item, memberId)} now={now} />);
}
