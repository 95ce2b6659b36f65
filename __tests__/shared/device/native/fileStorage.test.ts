import * as fs from '@dr.pogodin/react-native-fs';

import {fileStorage} from '@/shared/device/native/fileStorage';

declare global {
  // Tests are type-checked with the DOM's FormData, which lacks React Native's file parts.
  interface FormData {
    append(name: string, file: {uri: string; type: string; name: string}): void;
  }
}

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/files',
  copyFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  stat: async () => ({size: 2048}),
  unlink: jest.fn(),
}));

// Jest's global FormData is Node's.
const NativeFormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
const SOURCE_URI = 'file:///cache/video.mp4';
const STORED_URI = 'file:///files/draft/1';

describe('copyFile', () => {
  it.each([SOURCE_URI, 'content://media/external/video/media/7'])(
    'copies %s to the returned file URI',
    async sourceUri => {
      const file = await fileStorage.copyFile(sourceUri, 'draft');

      expect(file.uri).toMatch(/^file:\/\/\/files\/draft\/[\w-]+$/);
      expect(fs.copyFile).toHaveBeenCalledWith(
        sourceUri,
        file.uri.replace('file://', ''),
      );
    },
  );

  it.each([
    [SOURCE_URI, [[SOURCE_URI]]],
    ['content://media/external/video/media/7', []],
    ['file:///sdcard/DCIM/video.mp4', []],
  ])(
    'deletes the source %s only if it is in the cache',
    async (sourceUri, expectedCalls) => {
      await fileStorage.copyFile(sourceUri, 'draft');

      expect(jest.mocked(fs.unlink).mock.calls).toEqual(expectedCalls);
    },
  );

  it('creates the directory', async () => {
    await fileStorage.copyFile(SOURCE_URI, 'draft');

    expect(fs.mkdir).toHaveBeenCalledWith('/files/draft');
  });

  it('returns the size of the copy', async () => {
    const file = await fileStorage.copyFile(SOURCE_URI, 'draft');

    expect(file.byteCount).toBe(2048);
  });

  it('gives two copies of one source different URIs', async () => {
    const firstFile = await fileStorage.copyFile(SOURCE_URI, 'draft');
    const secondFile = await fileStorage.copyFile(SOURCE_URI, 'draft');

    expect(secondFile.uri).not.toBe(firstFile.uri);
  });

  it('deletes the partial copy when copying fails', async () => {
    jest.mocked(fs.copyFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(fileStorage.copyFile(SOURCE_URI, 'draft')).rejects.toThrow(
      'ENOSPC',
    );

    const [, destinationPath] = jest.mocked(fs.copyFile).mock.calls[0];
    expect(fs.unlink).toHaveBeenCalledWith(destinationPath);
  });
});

describe('deletion', () => {
  it('unlinks a file', async () => {
    await fileStorage.deleteFile(STORED_URI);

    expect(fs.unlink).toHaveBeenCalledWith(STORED_URI);
  });

  it("resolves a directory against the app's storage", async () => {
    await fileStorage.deleteDirectory('draft');

    expect(fs.unlink).toHaveBeenCalledWith('/files/draft');
  });

  it('skips a missing path, which unlink would reject', async () => {
    jest.mocked(fs.exists).mockResolvedValueOnce(false);

    await fileStorage.deleteDirectory('draft');

    expect(fs.unlink).not.toHaveBeenCalled();
  });
});

describe('appendFile', () => {
  it('adds a part with a file name and a content type', async () => {
    const formData = new NativeFormData();

    await fileStorage.appendFile(formData, STORED_URI, 'video/mp4');

    expect(formData.getParts()).toMatchObject([
      {
        uri: STORED_URI,
        headers: {
          'content-disposition': 'form-data; name="file"; filename="upload"',
          'content-type': 'video/mp4',
        },
      },
    ]);
  });

  it('rejects a missing file with a message for the user', async () => {
    jest.mocked(fs.exists).mockResolvedValueOnce(false);

    await expect(
      fileStorage.appendFile(new NativeFormData(), STORED_URI, 'video/mp4'),
    ).rejects.toThrow('We could not open that file');
  });
});
