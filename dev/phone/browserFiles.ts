import type { Files } from '../../src/services/platform';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Sharing is a download, and picking is the browser's file chooser. */
export const browserFiles: Files = {
  share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return 'cancelled';
    if (file.size > maxBytes) return 'tooLarge';
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
