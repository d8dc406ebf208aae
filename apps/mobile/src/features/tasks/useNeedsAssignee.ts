import { useMember } from '../org/directory';
import type { TaskView } from './selectors';
import { isActive } from './status';

/** Whether an unfinished task belongs to someone who has left the organization. */
export function useNeedsAssignee(task: TaskView): boolean {
  return useMember(task.assigneeId)?.active === false && isActive(task);
}
