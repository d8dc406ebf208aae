import { useEffect, useMemo } from 'react';
import { ScrollView } from 'react-native';

import type { Member } from '../../api/api.gen';
import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { createSearchFilter } from '../../ui/strings';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import { useMemberSummary } from '../conversations/people';
import { selectActiveMembers } from '../org/sortedDirectory';
import { selectTopic, selectWorkspace, selectWorkspaceDetails } from '../workspaces/lookups';
import { workspaceApi } from '../workspaces/workspaceApi';

const MAX_SUGGESTION_COUNT = 20;

interface SuggestionListProps {
  memberIds: string[];
  searchText: string;
  onPick: (member: Member) => void;
}

function SuggestionRow({ member, onPress }: { member: Member; onPress: () => void }) {
  return (
    <ListRow
      label={`Mention ${member.displayName}`}
      title={member.displayName}
      subtitle={useMemberSummary(member)}
      leading={<Avatar name={member.displayName} />}
      onPress={onPress}
    />
  );
}

function SuggestionList({ memberIds, searchText, onPick }: SuggestionListProps) {
  const styles = useStyles();
  const currentMemberId = useCurrentMember().id;
  const members = useAppSelector(selectActiveMembers);
  const searchMembers = useMemo(() => {
    const eligibleIds = new Set(memberIds);
    eligibleIds.delete(currentMemberId);
    return createSearchFilter(
      members.filter(({ id }) => eligibleIds.has(id)),
      (member) => member.displayName,
    );
  }, [members, memberIds, currentMemberId]);
  const suggestions = searchMembers(searchText).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.map((member) => (
        <SuggestionRow key={member.id} member={member} onPress={() => onPick(member)} />
      ))}
    </ScrollView>
  );
}

interface MentionSuggestionsProps extends Pick<SuggestionListProps, 'onPick'> {
  topicId: string;
  /** Undefined while no mention is being typed. */
  searchText: string | undefined;
}

/** The workspace's members who match a typed @. They load with the first topic opened, so this works offline. */
export function MentionSuggestions({ topicId, searchText, onPick }: MentionSuggestionsProps) {
  const dispatch = useAppDispatch();
  const workspace = useAppSelector((state) => selectWorkspace(state, selectTopic(state, topicId)?.workspaceId));
  const details = useAppSelector((state) => selectWorkspaceDetails(state, workspace?.id));
  const isOutdated = searchText !== undefined && (workspace?.version ?? 0) > (details?.version ?? 0);
  const missingId = !details || isOutdated ? workspace?.id : undefined;
  const isOffline = useAppSelector(selectIsOffline);
  useEffect(() => {
    if (!missingId || isOffline) return;
    // Without a subscription, a loss of access deletes the result instead of fetching it again.
    void dispatch(
      workspaceApi.endpoints.getWorkspace.initiate({ id: missingId }, { subscribe: false, forceRefetch: true }),
    );
  }, [dispatch, missingId, isOffline]);

  if (searchText === undefined || !details?.memberIds) return null;
  return <SuggestionList memberIds={details.memberIds} searchText={searchText} onPick={onPick} />;
}

const useStyles = createStyles((colors) => ({
  list: {
    maxHeight: 160,
    marginHorizontal: -spacing.md,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
