import FileDown from 'lucide-react-native/icons/file-down';

import { useDevice } from '../../device/DeviceContext';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { toCalendarDate } from '../../ui/calendarDates';
import type { MenuItem } from '../../ui/sheets/useSheets';
import { useToast } from '../../ui/Toast';
import { useAction } from '../common/useAction';
import { formApi } from './formApi';
import { DEVICE_DECIMAL_SEPARATOR } from './rules/typedNumber';

/** Returns a function that builds the menu item which shares a template's submissions as CSV. */
export function useExportMenuItem(): (templateId: string, templateName: string) => MenuItem {
  const dispatch = useAppDispatch();
  const { sharing } = useDevice();
  const showToast = useToast();
  const shareCsv = useAction(
    async (id: string, templateName: string) => {
      showToast('Preparing the spreadsheet…');
      const decimalComma = DEVICE_DECIMAL_SEPARATOR === ',';
      const csv = await dispatch(callEndpoint(formApi.endpoints.downloadSubmissions, { id, decimalComma }));
      // Decoding a response drops its byte order mark on some platforms, and Excel needs one to read UTF-8.
      const content = csv.replace(/^\uFEFF?/, '\uFEFF');
      await sharing.shareTextFile(`${templateName} ${toCalendarDate(new Date())}.csv`, 'text/csv', content);
    },
    { hasErrorToast: true },
  );
  return (templateId, templateName) => ({
    label: 'Export submissions',
    description: 'A CSV file for a spreadsheet',
    icon: FileDown,
    onPress: () => shareCsv.run(templateId, templateName),
  });
}
