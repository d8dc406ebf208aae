import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';

import { api } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useCurrentMember } from '../common/account';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { getPeerId } from '../conversations/people';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { usePermission } from '../notifications/usePermission';
import { useMember } from '../org/directory';
import { SettingsInset, SettingsList } from '../org/SettingsList';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { selectTopic, useWorkspace } from '../workspaces/lookups';
import { workspaceApi } from '../workspaces/workspaceApi';
import { QuietHoursSettings } from './QuietHoursSettings';
import { RowButton } from './RowButton';
import { selectMutedIds } from './selectors';
import { useMuteMenuItem } from './useMuteMenuItem';

function MutedRow({ recordId }: { recordId: string }) {
  const workspace = useWorkspace(recordId);
  const topic = useAppSelector((state) => selectTopic(state, recordId));
  workspaceApi.useGetTopicQuery({ id: recordId }, { skip: workspace !== undefined, refetchOnMountOrArgChange: false });
  const topicWorkspace = useWorkspace(topic?.workspaceId);
  const peer = useMember(getPeerId(topic, useCurrentMember().id));
  const unmuteItem = useMuteMenuItem()('topic', recordId);

  function renderRow(title: string, subtitle: string | undefined, leading: ReactNode) {
    const button = (
      <RowButton label="Unmute" recordName={title} disabled={unmuteItem.disabled} onPress={unmuteItem.onPress} />
    );
    return <ListRow title={title} subtitle={subtitle} leading={leading} trailing={button} />;
  }

  if (workspace) return renderRow(workspace.name, 'Workspace', <Avatar name={workspace.name} isGroup />);
  if (peer) return renderRow(peer.displayName, 'Direct messages', <Avatar name={peer.displayName} />);
  // A mute outlives the membership of its workspace, and then has no row.
  return topic && renderRow(topic.title, topicWorkspace?.name, <IconTile icon={Hash} size={36} />);
}

export function NotificationSettingsScreen() {
  const query = api.useGetPreferencesQuery();
  const mutedIds = useAppSelector(selectMutedIds);
  const isReadOnly = useIsReadOnly();
  const { permission } = usePermission();
  return (
    <MemberScreen title="Notifications">
      <QueryBoundary query={query}>
        {() => (
          <SettingsList>
            {(permission === 'askable' || permission === 'blocked') && (
              <SettingsInset>
                <PermissionNotice />
              </SettingsInset>
            )}
            <QuietHoursSettings />
            <SectionHeader title="Muted" />
            {mutedIds.map((recordId) => (
              <MutedRow key={recordId} recordId={recordId} />
            ))}
            <SettingsInset>
              <Text variant="secondary" color="textMuted">
                Mute a topic or a conversation from its menu, and a workspace from its details. Mentions still notify
                you.
              </Text>
            </SettingsInset>
          </SettingsList>
        )}
      </QueryBoundary>
      {isReadOnly && <UpgradeNotice />}
    </MemberScreen>
  );
}
