import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// Where expo-document-picker copies a picked file.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const files = {
  /** Rejects when the server answers with a status outside 2xx. */
  async download({ url, headers, fileName, onProgress, signal }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    return File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      signal,
      // Replaces an earlier download of the same name.
      idempotent: true,
      // A streamed response has no Content-Length, which the library reports as -1.
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.({
          receivedBytes: bytesWritten,
          totalBytes: totalBytes > 0 ? totalBytes : null,
        }),
    });
  },

  /** Deletes the app's copies of downloaded and picked files. */
  async deleteCopies() {
    for (const name of [DOWNLOAD_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  share: (file, { mimeType }) => shareAsync(file.uri, { mimeType }),

  async pickDocument({ mimeTypes }) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return null;
    const [{ uri, name, size, mimeType }] = assets;
    // Android refuses a multipart file that has no content type.
    return { name, size, formValue: { uri, name, type: mimeType ?? 'application/octet-stream' } };
  },
};
