import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { getErrorText } from '../../../api/errors';
import { useAppSelector } from '../../../sync/hooks';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useAppNavigation } from '../../common/feature';
import { TASK_ERROR_TEXTS } from '../outboxOperations';
import { selectTaskItems } from '../selectors';

/** One row for each task with a failed write. A reassigned task has no other row that leads to what was written. */
export function UnsentWrites() {
  const navigation = useAppNavigation();
  const firstFailures = useAppSelector(selectTaskItems)
    .filter((item) => item.failureCode)
    .filter((item, index, items) => items.findIndex(({ queueKey }) => queueKey === item.queueKey) === index);
  if (firstFailures.length === 0) return null;
  return (
    <>
      <SectionHeader title="Not sent" color="danger" />
      {firstFailures.map(({ clientId, failureCode, payload: { taskId, taskTitle } }) => (
        <ListRow
          key={clientId}
          title={taskTitle}
          subtitle={getErrorText({ status: 400, code: failureCode }, TASK_ERROR_TEXTS)}
          leading={<Icon icon={CircleAlert} size={24} color="danger" />}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={() => navigation.navigate('TaskDetail', { taskId })}
        />
      ))}
    </>
  );
}
