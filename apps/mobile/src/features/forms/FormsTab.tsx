import { skipToken } from '@reduxjs/toolkit/query';
import Bell from 'lucide-react-native/icons/bell';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { flattenPages } from '../../api/paging';
import { Banner } from '../../ui/Banner';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { pluralize } from '../../ui/strings';
import { spacing } from '../../ui/tokens';
import { useHasRole } from '../common/account';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { TabScreen } from '../home/TabScreen';
import { formApi } from './formApi';
import { ApprovalList } from './submissions/ApprovalList';
import { MySubmissionList } from './submissions/MySubmissionList';
import { TemplateList } from './templates/TemplateList';

const SEGMENTS = [
  { value: 'templates', label: 'Templates' },
  { value: 'mine', label: 'My submissions' },
  { value: 'approvals', label: 'To approve' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

/** Says what the tab's badge counts, and leads to it. */
function BadgeNotices({ isApprover, onOpen }: { isApprover: boolean; onOpen: (segment: Segment) => void }) {
  const ownQuery = formApi.useSubmissionPagesInfiniteQuery('mine');
  const pendingQuery = formApi.useSubmissionPagesInfiniteQuery(isApprover ? 'pending' : skipToken);
  useRetryOnReconnect(ownQuery);
  useRetryOnReconnect(pendingQuery);
  const unseenCount = flattenPages(ownQuery.currentData?.pages ?? []).filter((item) => item.hasUnseenDecision).length;
  const pendingCount = flattenPages(pendingQuery.currentData?.pages ?? []).length;
  const pendingText = pendingQuery.hasNextPage ? `Over ${pendingCount} requests` : pluralize(pendingCount, 'request');
  if (unseenCount + pendingCount === 0) return null;
  return (
    <View style={styles.notices}>
      {pendingCount > 0 && (
        <Banner
          isRounded
          tone="warning"
          icon={Inbox}
          text={`${pendingText} waiting for you`}
          action={{ label: 'Review', onPress: () => onOpen('approvals') }}
        />
      )}
      {unseenCount > 0 && (
        <Banner
          isRounded
          tone="primary"
          icon={Bell}
          text={pluralize(unseenCount, 'new decision')}
          action={{ label: 'View', onPress: () => onOpen('mine') }}
        />
      )}
    </View>
  );
}

export function FormsTab() {
  const isApprover = useHasRole('manager');
  const [chosenSegment, setSegment] = useState<Segment>('templates');
  const segments = SEGMENTS.filter(({ value }) => isApprover || value !== 'approvals');
  const segment = segments.some(({ value }) => value === chosenSegment) ? chosenSegment : 'templates';
  return (
    <TabScreen title="Forms">
      <View style={styles.segments}>
        <SegmentedControl options={segments} value={segment} onChange={setSegment} />
      </View>
      {segment === 'templates' && (
        <TemplateList header={<BadgeNotices isApprover={isApprover} onOpen={setSegment} />} />
      )}
      {segment === 'mine' && <MySubmissionList onChooseForm={() => setSegment('templates')} />}
      {segment === 'approvals' && <ApprovalList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
