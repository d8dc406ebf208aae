import { useAppSelector } from '../../../sync/hooks';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { useServerNow } from '../../common/account';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { GROUP_TITLES, listClosedTasks, ROLE_TITLES } from './sections';
import { selectTasksByRole } from '../selectors';
import { STATUS_APPEARANCES } from '../statusAppearance';
import { getRowLimit, taskApi } from '../taskApi';
import { TaskRow } from './TaskRow';

export function ClosedTasksScreen({ route }: ScreenProps<'ClosedTasks'>) {
  const { role, status } = route.params;
  const query = taskApi.useTaskPagesInfiniteQuery({ role, filter: status });
  const tasks = listClosedTasks(useAppSelector(selectTasksByRole)[role], status).slice(0, getRowLimit(query));
  const now = useServerNow();
  return (
    <MemberScreen title={GROUP_TITLES[status]} subtitle={ROLE_TITLES[role]}>
      <QueryBoundary query={{ ...query, currentData: tasks }}>
        {() => (
          <List
            query={query}
            data={tasks}
            keyExtractor={(task) => task.id}
            ListEmptyComponent={
              <EmptyState
                icon={STATUS_APPEARANCES[status].icon}
                title="Nothing here"
                text={`Tasks appear here once they are ${status}.`}
              />
            }
            renderItem={({ item }) => <TaskRow task={item} role={role} now={now} />}
          />
        )}
      </QueryBoundary>
    </MemberScreen>
  );
}
