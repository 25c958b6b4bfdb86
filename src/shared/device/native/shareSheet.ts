import { copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../types';
import {
  convertPathToUri,
  convertUriToPath,
  getParentDirectory,
  removeIfPresent,
} from './fileSystem';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, fileName, mimeType }) {
    // react-native-share ignores its `filename` option for a file URI: recipients see the name on disk.
    const sourcePath = convertUriToPath(uri);
    const sharedPath = `${getParentDirectory(sourcePath)}/${fileName.replaceAll('/', '-')}`;
    if (sharedPath !== sourcePath) {
      await removeIfPresent(sharedPath);
      await copyFile(sourcePath, sharedPath);
    }
    await Share.open({
      url: convertPathToUri(sharedPath),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
