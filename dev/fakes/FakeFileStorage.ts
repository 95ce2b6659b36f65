import type {FileStorage, StoredFile} from '@/shared/device/DeviceServices';

export class FakeFileStorage implements FileStorage {
  readonly uris = new Set<string>();
  /** The size that the next copied files report. */
  byteCount = 421_000;
  private copyCount = 0;

  async copyFile(_sourceUri: string, directory: string): Promise<StoredFile> {
    const uri = `file:///${directory}/${++this.copyCount}`;
    this.uris.add(uri);
    return {uri, byteCount: this.byteCount};
  }

  async deleteFile(uri: string): Promise<void> {
    this.uris.delete(uri);
  }

  async deleteDirectory(directory: string): Promise<void> {
    for (const uri of this.uris) {
      if (uri.startsWith(`file:///${directory}/`)) {
        this.uris.delete(uri);
      }
    }
  }

  async appendFile(formData: FormData, uri: string): Promise<void> {
    formData.append('file', uri);
  }
}
