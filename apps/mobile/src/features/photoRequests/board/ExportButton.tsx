import FileDown from 'lucide-react-native/icons/file-down';

import type { PhotoRequest } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import { IconButton } from '../../../ui/IconButton';
import { useShareCsv } from '../../forms/useShareCsv';
import { photoRequestApi } from '../photoRequestApi';

export function ExportButton({ request: { id, title } }: { request: PhotoRequest }) {
  const shareCsv = useShareCsv();
  const exportBoard = () =>
    shareCsv(title, (decimalComma) => callEndpoint(photoRequestApi.endpoints.downloadPhotoBoard, { id, decimalComma }));
  return <IconButton icon={FileDown} label="Export as CSV" onPress={exportBoard} />;
}
