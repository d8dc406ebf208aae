import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';

import type { TaskFilter, TaskRole } from '../../../api/api.gen';
import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { SectionHeader } from '../../../ui/SectionHeader';
import { CreateButton } from '../../common/CreateAction';
import { useAppNavigation } from '../../common/feature';
import { QueryBoundary } from '../../common/QueryBoundary';
import { buildActiveSections, buildClosedSections, GROUP_TITLES, type TaskSection } from './sections';
import { markTasksSeen } from '../seen';
import { selectTasksByRole, selectUnseenTaskIds, type TaskView } from '../selectors';
import { getRowLimit, taskApi } from '../taskApi';
import { TaskRow } from './TaskRow';
import { UnsentWrites } from './UnsentWrites';
import { useDueClock } from '../useDueClock';

/** Below this, opening the tasks is as quick as dismissing them. */
const MIN_UNSEEN_COUNT_TO_DISMISS = 2;

/** Loads every group of one role, and presents them as one query that pages through the active tasks. */
function useListQuery(role: TaskRole) {
  const usePages = (filter: TaskFilter) => taskApi.useTaskPagesInfiniteQuery({ role, filter });
  const activeQuery = usePages('active');
  const queries = [activeQuery, usePages('done'), usePages('cancelled'), usePages('unseen')];
  return {
    ...activeQuery,
    isError: queries.some((query) => query.isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

function EmptyList({ role }: { role: TaskRole }) {
  if (role === 'assignee') {
    return <EmptyState icon={CircleCheckBig} title="Nothing to do" text="Tasks that people give you appear here." />;
  }
  return (
    <EmptyState
      icon={ClipboardPlus}
      title="No tasks created yet"
      text="Give a task to anyone and follow it until it's done."
    >
      <CreateButton />
    </EmptyState>
  );
}

function GroupHeader({ section: { group, truncatedStatus }, role }: { section: TaskSection; role: TaskRole }) {
  const navigation = useAppNavigation();
  return (
    <SectionHeader
      title={GROUP_TITLES[group]}
      color={group === 'overdue' ? 'danger' : 'textMuted'}
      action={
        truncatedStatus && {
          label: 'Show all',
          onPress: () => navigation.navigate('ClosedTasks', { role, status: truncatedStatus }),
        }
      }
    />
  );
}

export function TaskList({ role }: { role: TaskRole }) {
  const dispatch = useAppDispatch();
  const query = useListQuery(role);
  const tasks = useAppSelector(selectTasksByRole)[role];
  const unseenTaskIds = useAppSelector(selectUnseenTaskIds);
  const isLoaded = useAppSelector((state) => state.tasks.loadedRoles[role]);
  const now = useDueClock(tasks);

  const unseenTasks = tasks.filter((task) => unseenTaskIds.has(task.id));
  const rowLimit = getRowLimit(query);
  const closedSections = rowLimit === Infinity ? buildClosedSections(tasks, unseenTaskIds) : [];
  const rows = [...buildActiveSections(tasks, now, rowLimit), ...closedSections].flatMap<TaskSection | TaskView>(
    (section) => [section, ...section.tasks],
  );
  return (
    <QueryBoundary query={{ ...query, currentData: isLoaded || rows.length > 0 ? rows : undefined }}>
      {() => (
        <List
          query={query}
          data={rows}
          keyExtractor={(row) => ('group' in row ? row.group : row.id)}
          getItemType={(row) => ('group' in row ? 'header' : 'task')}
          ListHeaderComponent={
            <>
              <UnsentWrites />
              {unseenTasks.length >= MIN_UNSEEN_COUNT_TO_DISMISS && (
                <SectionHeader
                  title={`${unseenTasks.length} with new activity`}
                  color="text"
                  action={{ label: 'Mark all seen', onPress: () => dispatch(markTasksSeen(unseenTasks)) }}
                />
              )}
            </>
          }
          ListEmptyComponent={<EmptyList role={role} />}
          renderItem={({ item }) =>
            'group' in item ? <GroupHeader section={item} role={role} /> : <TaskRow task={item} role={role} now={now} />
          }
        />
      )}
    </QueryBoundary>
  );
}
