import type { AppThunk } from '../../../sync/types';
import { enqueueTaskWrite } from '../outboxOperations';
import type { TaskFormValues } from './values';

/** Queues the creation of a task and resolves to its ID. */
export function enqueueNewTask(values: TaskFormValues, sourceMessageId?: string): AppThunk<Promise<string>> {
  return (dispatch, _getState, { device }) => {
    const title = values.title.trim();
    const description = values.description.trim();
    const fields = { ...values, title, description, dueAt: values.dueAt ?? undefined, sourceMessageId };
    return dispatch(enqueueTaskWrite({ id: device.generateUuid(), title }, { kind: 'create', fields }));
  };
}
