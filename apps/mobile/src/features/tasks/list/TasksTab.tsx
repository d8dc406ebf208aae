import { StyleSheet, View } from 'react-native';

import type { TaskRole } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { formatCount } from '../../../ui/CountBadge';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/tokens';
import { CreateActionHost } from '../../common/CreateAction';
import { useAppNavigation } from '../../common/feature';
import { TabScreen } from '../../home/TabScreen';
import { ROLE_TITLES } from './sections';
import { selectTasksByRole, selectUnseenTaskIds } from '../selectors';
import { taskApi } from '../taskApi';
import { TaskList } from './TaskList';
import { useListRole } from './useListRole';

/** The list that is not on screen names its unseen tasks, so that the tab's badge can be traced to it. */
function useListOption(role: TaskRole, selectedRole: TaskRole) {
  taskApi.useTaskPagesInfiniteQuery({ role, filter: 'unseen' });
  const unseenCount = useAppSelector(
    (state) => selectTasksByRole(state)[role].filter(({ id }) => selectUnseenTaskIds(state).has(id)).length,
  );
  const hasCount = role !== selectedRole && unseenCount > 0;
  return { value: role, label: hasCount ? `${ROLE_TITLES[role]} · ${formatCount(unseenCount)}` : ROLE_TITLES[role] };
}

export function TasksTab() {
  const navigation = useAppNavigation();
  const { role, setRole } = useListRole();
  const options = [useListOption('assignee', role), useListOption('creator', role)];
  return (
    <TabScreen title="Tasks">
      <View style={styles.lists}>
        <SegmentedControl options={options} value={role} onChange={setRole} />
      </View>
      <CreateActionHost label="New task" onPress={() => navigation.navigate('CreateTask')}>
        <TaskList key={role} role={role} />
      </CreateActionHost>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
