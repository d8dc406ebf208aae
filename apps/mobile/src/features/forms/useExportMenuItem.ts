import FileDown from 'lucide-react-native/icons/file-down';

import { callEndpoint } from '../../sync/callEndpoint';
import type { MenuItem } from '../../ui/sheets/useSheets';
import { formApi } from './formApi';
import { useShareCsv } from './useShareCsv';

/** Returns a function that builds the menu item which shares a template's submissions as CSV. */
export function useExportMenuItem(): (templateId: string, templateName: string) => MenuItem {
  const shareCsv = useShareCsv();
  return (templateId, templateName) => ({
    label: 'Export submissions',
    description: 'A CSV file for a spreadsheet',
    icon: FileDown,
    onPress: () =>
      shareCsv(templateName, (decimalComma) =>
        callEndpoint(formApi.endpoints.downloadSubmissions, { id: templateId, decimalComma }),
      ),
  });
}
