import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { useDevice } from '../../device/DeviceContext';
import type { PickedPhoto } from '../../device/picker';
import type { LocalAttachment } from '../../sync/outboxSlice';
import { useSheets, type MenuItem } from '../../ui/sheets/useSheets';
import { useToast } from '../../ui/Toast';
import { MAX_ATTACHMENT_COUNT } from './attachment';

interface AttachmentPickerOptions {
  /** `photos` offers photos only. `any` adds videos and files. */
  accepts: 'photos' | 'any';
  /** How many more attachments fit. */
  maxCount?: number;
  /** Gets files that are already copied to the app's own storage. Put them in a draft or in the outbox. */
  onPicked: (attachments: LocalAttachment[]) => void;
}

export function useAttachmentPicker({ maxCount = MAX_ATTACHMENT_COUNT, onPicked }: AttachmentPickerOptions) {
  const { picker, files, generateUuid } = useDevice();
  const { showMenu } = useSheets();
  const showToast = useToast();

  async function importPhoto({ uri, width, height }: PickedPhoto): Promise<LocalAttachment> {
    const id = generateUuid();
    return {
      isLocal: true,
      id,
      kind: 'image',
      fileName: 'photo.jpg',
      mime: 'image/jpeg',
      width,
      height,
      bytes: await files.importFile(uri, id),
    };
  }

  async function importPhotos(pickedPhotos: Promise<PickedPhoto[]>) {
    try {
      const attachments = await Promise.all((await pickedPhotos).map(importPhoto));
      if (attachments.length > 0) onPicked(attachments);
    } catch {
      showToast("That photo couldn't be added.");
    }
  }

  const openCamera = () => void importPhotos(picker.takePhoto());
  const menuItems: MenuItem[] = [
    { label: 'Camera', icon: Camera, onPress: openCamera },
    { label: 'Photo library', icon: Images, onPress: () => importPhotos(picker.pickPhotos(maxCount)) },
  ];
  return { openCamera, menuItems, openMenu: () => showMenu({ items: menuItems }) };
}
