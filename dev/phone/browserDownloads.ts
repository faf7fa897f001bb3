import axios from 'axios';
import type { Downloads } from '../../src/services/platform';

const FOLDER = `${location.origin}/downloads/`;
const keyOf = (name: string) => FOLDER + encodeURIComponent(name);
const openCache = () => caches.open('downloads');

/** Keeps downloads in the browser's cache storage, which outlasts a reload. */
export const browserDownloads: Downloads = {
  async fetch(url, name, { signal, onProgress }) {
    const { data } = await axios.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await (await openCache()).put(keyOf(name), new Response(data));
  },
  async read(name) {
    const file = await (await openCache()).match(keyOf(name));
    return file && new Uint8Array(await file.arrayBuffer());
  },
  async remove(name) {
    await (await openCache()).delete(keyOf(name));
  },
  async names() {
    const files = await (await openCache()).keys();
    return files.map(({ url }) => decodeURIComponent(url.slice(FOLDER.length)));
  },
};
