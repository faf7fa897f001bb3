import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Downloads, Files } from '../platform';
import { duringSystemDialog } from './lifecycle';

function deleteIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async share({ name, mimeType, text }) {
    // The receiving app may read the file after the sheet closes, so the next share removes it.
    const folder = new Directory(Paths.cache, 'shared');
    deleteIfThere(folder);
    folder.create();
    // A name can hold a device's nickname.
    const file = new File(folder, name.replace(/[/\\:*?"<>|#%[\]^{}`\n\r]/g, '-'));
    file.create();
    file.write(text);
    await duringSystemDialog(() => shareAsync(file.uri, { mimeType }));
  },

  async pick(maxBytes) {
    const { assets } = await duringSystemDialog(() => getDocumentAsync());
    if (!assets?.[0]) return 'cancelled';
    const copy = new File(assets[0].uri);
    try {
      if (copy.size > maxBytes) return 'tooLarge';
      return { name: assets[0].name, bytes: await copy.bytes() };
    } finally {
      deleteIfThere(copy);
    }
  },
};

/** Not in the cache, which the system may empty on the way to a site with no signal. */
function downloadFolder() {
  const folder = new Directory(Paths.document, 'downloads');
  folder.create({ idempotent: true });
  return folder;
}

export const downloads: Downloads = {
  async fetch(url, name, { signal, onProgress }) {
    // Android writes straight into the target, so a killed app would leave half a file there.
    const partial = new File(Paths.cache, `${name}.partial`);
    try {
      await File.downloadFileAsync(url, partial, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      await partial.move(new File(downloadFolder(), name), { overwrite: true });
    } catch (error) {
      deleteIfThere(partial);
      throw error;
    }
  },
  async read(name) {
    const file = new File(downloadFolder(), name);
    return file.exists ? file.bytes() : undefined;
  },
  remove: (name) =>
    new Promise((resolve) => resolve(deleteIfThere(new File(downloadFolder(), name)))),
  names: () =>
    new Promise((resolve) => {
      const entries = downloadFolder().list();
      resolve(entries.map(({ name }) => name));
    }),
};
