import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { toCalendarDate } from '../../ui/calendarDates';
import { useToast } from '../../ui/Toast';
import { useAction } from '../common/useAction';
import { DEVICE_DECIMAL_SEPARATOR } from './rules/typedNumber';

type DownloadCsv = (decimalComma: boolean) => AppThunk<Promise<string>>;

/** Returns a function that downloads a CSV file in the device's dialect and opens the share sheet for it. */
export function useShareCsv(): (name: string, download: DownloadCsv) => void {
  const dispatch = useAppDispatch();
  const { sharing } = useDevice();
  const showToast = useToast();
  return useAction(
    async (name: string, download: DownloadCsv) => {
      showToast('Preparing the spreadsheet…');
      const csv = await dispatch(download(DEVICE_DECIMAL_SEPARATOR === ','));
      // Decoding a response drops its byte order mark on some platforms, and Excel needs one to read UTF-8.
      const content = csv.replace(/^\uFEFF?/, '\uFEFF');
      await sharing.shareTextFile(`${name} ${toCalendarDate(new Date())}.csv`, 'text/csv', content);
    },
    { hasErrorToast: true },
  ).run;
}
