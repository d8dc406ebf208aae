import { useAppDispatch } from '../../../sync/hooks';
import type { ScreenProps } from '../../common/feature';
import { enqueueNewTask } from './enqueueNewTask';
import { TaskForm } from './TaskForm';
import { EMPTY_VALUES, getValuesFromMessage, type TaskFormValues } from './values';

export function CreateTaskScreen({ route, navigation }: ScreenProps<'CreateTask'>) {
  const dispatch = useAppDispatch();
  const { message, assigneeId } = route.params ?? {};
  const newTaskKey = assigneeId ? `new-task-for:${assigneeId}` : 'new-task';

  async function createTask(values: TaskFormValues) {
    const taskId = await dispatch(enqueueNewTask(values, message?.id));
    // The message shows its new task, so the conversation can go on.
    if (message) navigation.goBack();
    else navigation.replace('TaskDetail', { taskId });
  }

  return (
    <TaskForm
      screenTitle="New task"
      screenSubtitle={message && 'From a message'}
      draftKey={message ? `task-from-message:${message.id}` : newTaskKey}
      initialValues={message ? getValuesFromMessage(message) : { ...EMPTY_VALUES, assigneeId: assigneeId ?? '' }}
      submitLabel="Create task"
      onSubmit={createTask}
    />
  );
}
