import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from './sharing';

/** The FileProvider of react-native-share serves no other private directory than the cache. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareCsvFile(fileName, content) {
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(`${EXPORT_DIRECTORY}/${fileName}`, content, 'utf8');
    await Share.open({
      url: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: 'text/csv',
      failOnCancel: false,
    });
  },

  async removeSharedFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },
};
