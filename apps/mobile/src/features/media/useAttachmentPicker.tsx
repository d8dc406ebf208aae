import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { use } from 'react';

import { useDevice } from '../../device/DeviceContext';
import type { PickedFile } from '../../device/picker';
import type { LocalAttachment } from '../../sync/outboxSlice';
import { useSheets, type MenuItem } from '../../ui/sheets/useSheets';
import { pluralize } from '../../ui/strings';
import { useToast } from '../../ui/Toast';
import { MAX_ATTACHMENT_COUNT, type AnyAttachment } from './attachment';
import { getImportErrorText, importDocument, importLibraryItem } from './importFile';
import { ShowCameraContext } from './MediaHost';
import { RefusalList, type Refusal } from './RefusalList';
import { useMediaPermission } from './useMediaPermission';
import { useSettingsPrompt } from './useSettingsPrompt';

const SLOW_IMPORT_MS = 1000;
const NO_ROOM_TEXT = "There's no room for more attachments.";

interface AttachmentPickerOptions {
  /** `photos` offers photos only. `any` adds videos and files. */
  accepts: 'photos' | 'any';
  /** How many more attachments fit. */
  maxCount?: number;
  /** A photo that the camera shows translucently over its preview. */
  referenceImage?: AnyAttachment;
  /** Gets files that are already copied to the app's own storage. Put them in a draft or in the outbox. */
  onPicked: (attachments: LocalAttachment[]) => void;
}

export function useAttachmentPicker({
  accepts,
  maxCount = MAX_ATTACHMENT_COUNT,
  referenceImage,
  onPicked,
}: AttachmentPickerOptions) {
  const device = useDevice();
  const { showMenu, showSheet } = useSheets();
  const showToast = useToast();
  const showCamera = use(ShowCameraContext);
  const promptForSettings = useSettingsPrompt();
  const camera = useMediaPermission('camera');
  const acceptsAny = accepts === 'any';

  /** Imports one file at a time, because an old phone cannot hold several decoded photos. */
  async function importFiles(files: PickedFile[], importFile: typeof importDocument) {
    const slowTimer = setTimeout(() => showToast(`Preparing ${pluralize(files.length, 'item')}…`), SLOW_IMPORT_MS);
    const attachments: LocalAttachment[] = [];
    const refusals: Refusal[] = [];
    for (const file of files) {
      try {
        if (attachments.length < maxCount) attachments.push(await importFile(device, file));
        else refusals.push({ fileName: file.fileName, reason: NO_ROOM_TEXT });
      } catch (error) {
        refusals.push({ fileName: file.fileName, reason: getImportErrorText(error) });
      }
    }
    clearTimeout(slowTimer);
    // The picker's copy of a refused file remains, and it can be a long video.
    void Promise.allSettled(files.map(({ uri }) => device.files.deleteTemporaryFile(uri)));
    if (attachments.length > 0) onPicked(attachments);
    if (refusals.length === 0) return;
    const title = `${pluralize(refusals.length, "item wasn't", "items weren't")} added`;
    showSheet({ title, renderContent: (close) => <RefusalList refusals={refusals} onClose={close} /> });
  }

  async function pickFiles(pick: () => Promise<PickedFile[]>, importFile: typeof importDocument) {
    if (maxCount <= 0) return showToast(NO_ROOM_TEXT);
    try {
      await importFiles(await pick(), importFile);
    } catch {
      showToast("That couldn't be added. Try again.");
    }
  }

  async function capture() {
    if (maxCount <= 0) return showToast(NO_ROOM_TEXT);
    if (!(await camera.requestPermission())) return promptForSettings('camera');
    const attachment = await showCamera({ allowsVideo: acceptsAny, referenceImage });
    if (attachment) onPicked([attachment]);
  }

  const openCamera = () => void capture();
  const openLibrary = () =>
    pickFiles(() => device.picker.pickFromLibrary({ maxCount, allowsVideo: acceptsAny }), importLibraryItem);
  const openDocuments = () =>
    pickFiles(() => device.picker.pickDocuments({ allowsMultiple: maxCount > 1 }), importDocument);
  const openSettings = () => device.mediaPermissions.openSettings();

  const cameraItems: MenuItem[] = camera.isRefused
    ? [
        { label: 'Camera', description: 'Camera access is off', icon: CameraOff, disabled: true, onPress: openCamera },
        {
          label: 'Open settings',
          description: 'Allow Awning to use the camera',
          icon: Settings,
          onPress: openSettings,
        },
      ]
    : [{ label: 'Camera', icon: Camera, onPress: openCamera }];
  const menuItems: MenuItem[] = [
    ...cameraItems,
    { label: 'Photo library', icon: Images, onPress: openLibrary },
    ...(acceptsAny ? [{ label: 'File', icon: FileText, onPress: openDocuments }] : []),
  ];
  return { openCamera, isCameraRefused: camera.isRefused, menuItems, openMenu: () => showMenu({ items: menuItems }) };
}
