import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  /** Rejects when the server answers with a status outside 2xx. */
  download: ({ url, headers, fileName, onProgress, signal }) =>
    File.downloadFileAsync(url, new File(Paths.cache, fileName), {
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
    }),

  share: (file, { mimeType }) => shareAsync(file.uri, { mimeType }),

  async pickDocument({ mimeTypes }) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return null;
    const [{ uri, name, size, mimeType }] = assets;
    // Android refuses a multipart file that has no content type.
    return { name, size, formValue: { uri, name, type: mimeType ?? 'application/octet-stream' } };
  },
};
