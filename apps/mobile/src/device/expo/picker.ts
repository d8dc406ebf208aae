import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { Picker } from '../picker';

export const expoPicker: Picker = {
  async pickFromLibrary({ maxCount, allowsVideo }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // iOS then converts HEVC to H.264, which old Android phones can play.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, type, fileName, mimeType, fileSize }) => ({
      uri,
      fileName: fileName ?? (type === 'video' ? 'video.mp4' : 'photo.jpg'),
      mime: mimeType ?? (type === 'video' ? 'video/mp4' : 'image/jpeg'),
      bytes: fileSize,
    }));
  },

  async pickDocuments({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      mime: mimeType ?? 'application/octet-stream',
      bytes: size,
    }));
  },
};
