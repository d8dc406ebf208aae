import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';
import { getDownloadDirectory, getNamedFile } from './files';

export const expoSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareTextFile(fileName, mime, content) {
    const file = getNamedFile(getDownloadDirectory(), fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: mime });
  },
};
