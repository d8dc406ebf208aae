import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import { useAppSelector } from '../../sync/hooks';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useHasRole, useOrg } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { useDirectoryQuery } from '../org/directory';
import { selectLocations, selectMemberCount } from '../org/sortedDirectory';
import { useIsReadOnly } from '../org/trial';
import { useWorkspaces } from '../workspaces/useWorkspaces';
import { useInvitesQuery } from './inviteApi';

/** Holds the ID of the organization whose checklist is hidden on this phone. */
const HIDDEN_KEY = 'hiddenSetupChecklist';

/** Returns the steps, or undefined until their data has loaded. */
function useSetupSteps() {
  const hasDirectory = useDirectoryQuery().data !== undefined;
  const locationCount = useAppSelector(selectLocations).length;
  const memberCount = useAppSelector(selectMemberCount);
  const invites = useInvitesQuery().data;
  if (!hasDirectory || !invites) return undefined;
  return [
    { title: 'Add your locations', route: 'Locations', isDone: locationCount > 0 },
    // Inviting comes last, because an invite can place people in a location.
    { title: 'Invite your team', route: 'CreateInvite', isDone: memberCount > 1 || invites.length > 0 },
  ] as const;
}

function ChecklistCard({ hide }: { hide: () => void }) {
  const navigation = useAppNavigation();
  const steps = useSetupSteps();
  const isComplete = steps?.every((step) => step.isDone);
  // Hiding a finished checklist for good saves its requests at every later start.
  useEffect(() => {
    if (isComplete) hide();
  }, [hide, isComplete]);
  if (!steps || isComplete) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            Get set up
          </Text>
          <Text variant="secondary" color="textMuted">
            {steps.filter((step) => step.isDone).length} of {steps.length} done
          </Text>
        </View>
        <IconButton icon={X} label="Hide the setup checklist" color="textMuted" onPress={hide} />
      </View>
      {steps.map(({ title, route, isDone }) => (
        <ListRow
          key={route}
          title={title}
          label={`${title}, ${isDone ? 'done' : 'to do'}`}
          titleColor={isDone ? 'textMuted' : 'text'}
          leading={<Icon icon={isDone ? CircleCheck : Circle} size={22} color={isDone ? 'primary' : 'inputBorder'} />}
          trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
}

/** Follows the first workspace. Until then, the empty workspace list holds the next actions. */
export function SetupChecklist() {
  const { storage } = useDevice();
  const orgId = useOrg().id;
  const isAdmin = useHasRole('admin');
  const isReadOnly = useIsReadOnly();
  const hasWorkspaces = useWorkspaces().length > 0;
  const [isHidden, setIsHidden] = useState(true);
  useEffect(() => {
    void storage.getItem(HIDDEN_KEY).then((hiddenOrgId) => setIsHidden(hiddenOrgId === orgId));
  }, [orgId, storage]);

  function hideChecklist() {
    setIsHidden(true);
    void storage.setItem(HIDDEN_KEY, orgId);
  }

  return isAdmin && hasWorkspaces && !isReadOnly && !isHidden && <ChecklistCard hide={hideChecklist} />;
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: spacing.xs, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
  },
  titles: { flex: 1 },
});
