import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';

import type { Task, TaskStatus } from '../../api/api.gen';
import type { LucideIcon } from '../../ui/Icon';
import type { Tone } from '../../ui/tokens';
import { isOverdue } from './status';

export const STATUS_APPEARANCES: Record<TaskStatus, { label: string; tone: Tone; icon: LucideIcon }> = {
  open: { label: 'Open', tone: 'neutral', icon: Circle },
  in_progress: { label: 'In progress', tone: 'info', icon: CircleDotDashed },
  done: { label: 'Done', tone: 'primary', icon: CircleCheck },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: CircleSlash },
};

/** Returns the one label of a row or a chip, where "Overdue" takes the place of the status. */
export function getStatusLabel(task: Pick<Task, 'status' | 'dueAt'>, now: number): { label: string; tone: Tone } {
  return isOverdue(task, now) ? { label: 'Overdue', tone: 'danger' } : STATUS_APPEARANCES[task.status];
}
