import Flag from 'lucide-react-native/icons/flag';

import { Banner } from '../../ui/Banner';
import { pluralize } from '../../ui/strings';
import { useHasRole } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { useOpenReports } from './reportApi';

function OpenReportsBanner() {
  const navigation = useAppNavigation();
  const { query, reports } = useOpenReports();
  useRetryOnReconnect(query);
  if (reports.length === 0) return null;
  return (
    <Banner
      isRounded
      tone="danger"
      icon={Flag}
      text={query.hasNextPage ? `More than ${reports.length} reports` : pluralize(reports.length, 'reported message')}
      action={{ label: 'Review', onPress: () => navigation.navigate('Reports') }}
    />
  );
}

export function ReportsNotice() {
  return useHasRole('admin') && <OpenReportsBanner />;
}
