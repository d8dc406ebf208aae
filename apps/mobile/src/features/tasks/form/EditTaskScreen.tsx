import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { discardOutboxItem } from '../../../sync/outboxOperation';
import type { ScreenProps } from '../../common/feature';
import { enqueueTaskWrite } from '../outboxOperations';
import { selectCreationItem } from '../selectors';
import { enqueueNewTask } from './enqueueNewTask';
import { TaskForm } from './TaskForm';
import { getValuesFromTask, type TaskFormValues } from './values';

export function EditTaskScreen({ route, navigation }: ScreenProps<'EditTask'>) {
  const { task } = route.params;
  const dispatch = useAppDispatch();
  const failureCode = useAppSelector((state) => selectCreationItem(state, task.id)?.failureCode);

  async function saveChanges(_values: TaskFormValues, changes: Partial<TaskFormValues>) {
    if (Object.keys(changes).length > 0) {
      const fields = { ...changes, ...(changes.title && { title: changes.title.trim() }) };
      await dispatch(enqueueTaskWrite(task, { kind: 'edit', fields }));
    }
    navigation.goBack();
  }

  /** The server has no task to edit, so a corrected one replaces it. */
  async function replaceRefusedTask(values: TaskFormValues) {
    // The form checks every field except the source message, which the member may have lost access to.
    const sourceMessageId = failureCode === 'invalid_input' ? undefined : task.sourceMessageId;
    const taskId = await dispatch(enqueueNewTask(values, sourceMessageId));
    navigation.popTo('TaskDetail', { taskId });
    await dispatch(discardOutboxItem(task.id));
  }

  return (
    <TaskForm
      screenTitle="Edit task"
      draftKey={`task-edit:${task.id}`}
      initialValues={getValuesFromTask(task)}
      submitLabel={failureCode ? 'Send again' : 'Save'}
      onSubmit={failureCode ? replaceRefusedTask : saveChanges}
    />
  );
}
