import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '../../adapters/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    static existingUris = new Set();

    constructor(...parts) {
      this.uri = parts.join('/');
    }

    get exists() {
      return this.constructor.existingUris.has(this.uri);
    }

    create({ idempotent }) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
      this.constructor.existingUris.add(this.uri);
    }

    delete() {
      if (!this.constructor.existingUris.delete(this.uri))
        throw new Error(`${this.uri} is missing`);
    }
  },
  File: class {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);

    constructor(directory, name) {
      this.uri = `${directory.uri}/${name}`;
    }
  },
}));

const DOWNLOAD = {
  url: 'https://api.example.com/exports',
  headers: { Authorization: 'Bearer token' },
  fileName: 'hours.csv',
};

const getDownloadOptions = () => File.downloadFileAsync.mock.lastCall[2];

test('downloads with the headers, over an earlier file of the same name', async () => {
  await files.download(DOWNLOAD);

  expect(getDownloadOptions()).toMatchObject({ headers: DOWNLOAD.headers, idempotent: true });
});

test.each([
  [2048, 2048],
  [-1, null],
])('reports a total size of %i as %s', async (totalBytes, expectedTotalBytes) => {
  const onProgress = jest.fn();
  await files.download({ ...DOWNLOAD, onProgress });

  getDownloadOptions().onProgress({ bytesWritten: 512, totalBytes });

  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 512, totalBytes: expectedTotalBytes });
});

test('shares a downloaded file from the cache directory', async () => {
  await files.share(await files.download(DOWNLOAD), { mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/downloads/hours.csv', {
    mimeType: 'text/csv',
  });
});

test('deletes downloaded and picked files', async () => {
  await files.download(DOWNLOAD);
  Directory.existingUris.add('file:///cache/DocumentPicker');

  await files.deleteCopies();

  expect([...Directory.existingUris]).toEqual([]);
});

test('deletes nothing when no file was downloaded or picked', async () => {
  Directory.existingUris.clear();

  await expect(files.deleteCopies()).resolves.toBeUndefined();
});

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument({ mimeTypes: ['text/csv'] })).toBeNull();
});

test('gives a picked document without a content type one that FormData accepts', async () => {
  const asset = { uri: 'file:///cache/staff.csv', name: 'staff.csv', size: 90 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await files.pickDocument({ mimeTypes: ['text/csv'] })).toEqual({
    name: 'staff.csv',
    size: 90,
    formValue: { uri: asset.uri, name: 'staff.csv', type: 'application/octet-stream' },
  });
});
