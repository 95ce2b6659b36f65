import * as fs from '@dr.pogodin/react-native-fs';

import type {FileStorage} from '@/shared/device/DeviceServices';
import {i18n} from '@/shared/i18n/i18n';
import {createRequestId} from '@/shared/lib/createRequestId';

export const fileStorage: FileStorage = {
  async copyFile(sourceUri, directory) {
    const directoryPath = getDirectoryPath(directory);
    // A content:// URI has no file name, and Image caches by URI, so each copy gets a random name.
    const path = `${directoryPath}/${createRequestId()}`;
    await fs.mkdir(directoryPath);
    try {
      await fs.copyFile(sourceUri, path);
    } catch (error) {
      // A full disk leaves a partial copy.
      await deleteIfExists(path);
      throw error;
    }
    // Pickers and the resizer leave their own copy in the cache. A gallery original stays.
    if (sourceUri.startsWith(`file://${fs.CachesDirectoryPath}/`)) {
      await deleteIfExists(sourceUri);
    }
    const {size} = await fs.stat(path);
    return {uri: `file://${path}`, byteCount: size};
  },

  deleteFile: deleteIfExists,

  deleteDirectory: directory => deleteIfExists(getDirectoryPath(directory)),

  async appendFile(formData, uri, mimeType) {
    // React Native reports a missing file as a network error, which would mark the app offline.
    if (!(await fs.exists(uri))) {
      throw new Error(i18n.t('application.evidence.unreadable'));
    }
    // Django treats a part as a file only if it has a file name.
    formData.append('file', {uri, type: mimeType, name: 'upload'});
  },
};

function getDirectoryPath(directory: string): string {
  return `${fs.DocumentDirectoryPath}/${directory}`;
}

async function deleteIfExists(pathOrUri: string): Promise<void> {
  if (await fs.exists(pathOrUri)) {
    await fs.unlink(pathOrUri);
  }
}
