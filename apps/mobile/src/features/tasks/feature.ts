import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';

import type { Message, TaskRole } from '../../api/api.gen';
import type { Feature } from '../common/feature';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { TaskDetailScreen } from './detail/TaskDetailScreen';
import { CreateTaskScreen } from './form/CreateTaskScreen';
import { EditTaskScreen } from './form/EditTaskScreen';
import { ClosedTasksScreen } from './list/ClosedTasksScreen';
import { DueTasksCard } from './list/DueTasksCard';
import type { ClosedStatus } from './list/sections';
import { TasksTab } from './list/TasksTab';
import { MessageTasks } from './MessageTasks';
import { TASK_ERROR_TEXTS, taskOperation } from './outboxOperations';
import { selectTaskBadgeCount, sendSeenMarkers } from './seen';
import type { TaskView } from './selectors';
import { taskApi } from './taskApi';
import { accessConfirmed, accessRevoked, activitiesReceived, cachedTasks, tasksReceived } from './tasksSlice';

declare module '../common/feature' {
  interface Routes {
    TaskDetail: { taskId: string };
    CreateTask: { message?: Message; assigneeId?: string } | undefined;
    EditTask: { task: TaskView };
    ClosedTasks: { role: TaskRole; status: ClosedStatus };
  }
}

/** Loads the member's own work at the start, so that it is there offline even if the tab was never opened. */
function AssignedTasksLoader() {
  useRetryOnReconnect(taskApi.useTaskPagesInfiniteQuery({ role: 'assignee', filter: 'active' }));
  return null;
}

const { getTask, listTopicTasks, taskPages, taskActivityPages } = taskApi.endpoints;

export const tasksFeature: Feature = {
  tab: { name: 'Tasks', icon: CircleCheckBig, component: TasksTab, selectBadgeCount: selectTaskBadgeCount },
  screens: [
    { name: 'TaskDetail', component: TaskDetailScreen },
    { name: 'CreateTask', component: CreateTaskScreen },
    { name: 'EditTask', component: EditTaskScreen },
    { name: 'ClosedTasks', component: ClosedTasksScreen },
  ],
  HomeCard: DueTasksCard,
  MemberEffects: AssignedTasksLoader,
  MessageFooter: MessageTasks,
  getMessageActions: ({ message, navigation, isReadOnly }) => [
    {
      label: 'Make task',
      icon: CircleCheckBig,
      disabled: isReadOnly,
      onPress: () => navigation.navigate('CreateTask', { message }),
    },
  ],
  cachedSlices: [cachedTasks],
  transientEndpoints: [getTask, listTopicTasks, taskPages, taskActivityPages].map(({ name }) => name),
  outboxOperations: [taskOperation],
  errorTexts: TASK_ERROR_TEXTS,
  accountEvents: ['task.updated'],
  onCatchUp: sendSeenMarkers,
  eventHandlers: {
    // The server delivers these two only to current readers, so they also tell that a task was assigned back.
    'task.updated': (tasks) => (dispatch) => {
      dispatch(accessConfirmed(tasks.map(({ id }) => id)));
      dispatch(tasksReceived(tasks));
    },
    'task.activity': (activities) => (dispatch) => {
      dispatch(accessConfirmed(activities.map(({ taskId }) => taskId)));
      dispatch(activitiesReceived(activities));
    },
    'access.changed': (changes) => (dispatch) => void dispatch(accessRevoked(changes.map(({ id }) => id))),
  },
};
