import type {
  DeviceServices,
  FileStorage,
  KeyValueStorage,
} from '@/shared/device/DeviceServices';
import {createFakeTokenStorage} from '@dev/fakes/createFakeTokenStorage';

const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

// A photo is a data URI, which needs no storage. A video goes into the browser's Cache API.
const fileStorage: FileStorage = {
  async copyFile(sourceUri, directory) {
    const blob = await readFile(sourceUri);
    if (sourceUri.startsWith('data:')) {
      return {uri: sourceUri, byteCount: blob.size};
    }
    const uri = `/files/${crypto.randomUUID()}`;
    await (await caches.open(directory)).put(uri, new Response(blob));
    return {uri, byteCount: blob.size};
  },
  async deleteFile(uri) {
    for (const directory of await caches.keys()) {
      await (await caches.open(directory)).delete(uri);
    }
  },
  async deleteDirectory(directory) {
    await caches.delete(directory);
  },
  async appendFile(formData, uri) {
    formData.append('file', await readFile(uri));
  },
};

async function readFile(uri: string): Promise<Blob> {
  const response = (await caches.match(uri)) ?? (await fetch(uri));
  return response.blob();
}

export const browserStorage = {
  keyValueStorage,
  fileStorage,
  tokenStorage: createFakeTokenStorage(keyValueStorage),
} satisfies Partial<DeviceServices>;
