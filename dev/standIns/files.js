import axios from 'axios';

export function createFiles(httpAdapter) {
  const downloads = [];
  const sharedFiles = [];
  let pickedDocument = null;

  return {
    async download({ url, headers, fileName, onProgress, signal }) {
      const options = { adapter: httpAdapter, responseType: 'arraybuffer', headers, signal };
      const bytes = new Uint8Array((await axios.get(url, options)).data);
      onProgress?.({ receivedBytes: bytes.length, totalBytes: bytes.length });
      const file = { name: fileName, bytes };
      downloads.push(file);
      return file;
    },
    deleteCopies: async () => void downloads.splice(0),
    share: async (file, { mimeType }) => void sharedFiles.push({ ...file, mimeType }),
    async pickDocument() {
      if (!pickedDocument) return null;
      const formValue = new File([pickedDocument.content], pickedDocument.name);
      return { name: formValue.name, size: formValue.size, formValue };
    },

    downloads,
    sharedFiles,
    /** Sets `{ name, content }` as the user's choice, or `null` for a cancelled picker. */
    setPickedDocument(document) {
      pickedDocument = document;
    },
  };
}
