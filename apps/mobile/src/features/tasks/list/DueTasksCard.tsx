import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import { useAppSelector } from '../../../sync/hooks';
import { pluralize } from '../../../ui/strings';
import { useAppNavigation } from '../../common/feature';
import { QuickActionCard } from '../../home/QuickActionCard';
import { buildActiveSections } from './sections';
import { selectTasksByRole } from '../selectors';
import { useDueClock } from '../useDueClock';
import { useListRole } from './useListRole';

function describeDueTasks(overdueCount: number, todayCount: number): string {
  if (overdueCount === 0) return todayCount > 0 ? pluralize(todayCount, 'task') : 'Nothing due';
  return todayCount > 0 ? `${todayCount} + ${overdueCount} overdue` : `${overdueCount} overdue`;
}

export function DueTasksCard() {
  const navigation = useAppNavigation();
  const { setRole } = useListRole();
  const tasks = useAppSelector(selectTasksByRole).assignee;
  const isLoaded = useAppSelector((state) => state.tasks.loadedRoles.assignee);
  const sections = buildActiveSections(tasks, useDueClock(tasks));
  const countTasks = (group: string) => sections.find((section) => section.group === group)?.tasks.length ?? 0;
  return (
    <QuickActionCard
      icon={AlarmClock}
      title="Due today"
      subtitle={isLoaded ? describeDueTasks(countTasks('overdue'), countTasks('today')) : 'Your tasks'}
      onPress={() => {
        setRole('assignee');
        navigation.navigate('Home', { screen: 'Tasks' });
      }}
    />
  );
}
