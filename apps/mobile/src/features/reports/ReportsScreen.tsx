import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { useServerNow } from '../common/account';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { useOpenReports } from './reportApi';
import { ReportCard } from './ReportCard';

export function ReportsScreen() {
  const now = useServerNow();
  const { query, reports } = useOpenReports();
  return (
    <MemberScreen title="Reported messages">
      <QueryBoundary query={query}>
        {() => (
          <List
            query={query}
            data={reports}
            keyExtractor={(report) => report.id}
            renderItem={({ item }) => <ReportCard key={item.id} report={item} now={now} />}
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheck}
                title="Nothing to review"
                text="A message that someone reports appears here, without the rest of its chat."
              />
            }
          />
        )}
      </QueryBoundary>
    </MemberScreen>
  );
}
