import Flag from 'lucide-react-native/icons/flag';

import type { Message } from '../../api/api.gen';
import { restrictToAdmins } from '../admin/restrictToAdmins';
import type { Feature } from '../common/feature';
import { dropReports, reportApi, reportOperation } from './reportApi';
import { ReportMessageScreen } from './ReportMessageScreen';
import { ReportsNotice } from './ReportsNotice';
import { ReportsScreen } from './ReportsScreen';

declare module '../common/feature' {
  interface Routes {
    ReportMessage: { message: Message };
    /** A notification passes the report that it is about. */
    Reports: { reportId: string } | undefined;
  }
}

export const reportsFeature: Feature = {
  screens: [
    { name: 'ReportMessage', component: ReportMessageScreen },
    { name: 'Reports', component: restrictToAdmins(ReportsScreen) },
  ],
  HomeNotice: ReportsNotice,
  getMessageActions: ({ message, navigation, isOwn }) =>
    isOwn
      ? []
      : [
          {
            label: 'Report',
            icon: Flag,
            isDestructive: true,
            onPress: () => navigation.navigate('ReportMessage', { message }),
          },
        ],
  // A report can hold a private message, which must not stay on an admin's phone.
  transientEndpoints: [reportApi.endpoints.reportPages.name],
  outboxOperations: [reportOperation],
  eventHandlers: { 'report.resolved': dropReports },
};
