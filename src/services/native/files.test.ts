import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloads, files } from './files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

// expo-file-system runs over its own in-memory native mock, which serves "mock:<address>".
const fetchImage = (address, options = {}) =>
  downloads.fetch(address, 'CU4-1.5.0.bin', {
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });
const readImage = async () => Buffer.from(await downloads.read('CU4-1.5.0.bin')).toString();

beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe('downloads', () => {
  test('a second download replaces the first, and removing twice is harmless', async () => {
    const onProgress = jest.fn();
    await fetchImage('first');
    await fetchImage('second', { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(11);
    expect(await readImage()).toBe('mock:second');
    expect(await downloads.names()).toEqual(['CU4-1.5.0.bin']);

    await downloads.remove('CU4-1.5.0.bin');
    await downloads.remove('CU4-1.5.0.bin');
    expect(await downloads.read('CU4-1.5.0.bin')).toBeUndefined();
  });

  test('half a file never stands in for a whole one, and is not left behind', async () => {
    await fetchImage('whole');
    let meanwhile;
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_address, target) => {
      target.write('half');
      meanwhile = await readImage();
      throw new Error('connection reset');
    });
    await expect(fetchImage('cut')).rejects.toThrow('connection reset');
    expect([meanwhile, await readImage()]).toEqual(['mock:whole', 'mock:whole']);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('a cancelled download keeps nothing', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(fetchImage('image', options)).rejects.toThrow();
    expect(await downloads.names()).toEqual([]);
  });
});

describe('share and pick', () => {
  test('a nickname with slashes stays one file, which outlasts the share sheet', async () => {
    await files.share({ name: '../Dach [12/24 V].csv', mimeType: 'text/csv', text: 'Küche;1,5' });
    const [uri, options] = shareAsync.mock.lastCall;
    expect(decodeURI(uri)).toBe(`${Paths.cache.uri}shared/..-Dach -12-24 V-.csv`);
    expect(await new File(uri).text()).toBe('Küche;1,5');
    expect(options).toEqual({ mimeType: 'text/csv' });
  });

  test.each([
    [2, { name: 'Roof solar.json', bytes: Uint8Array.of(0x7b, 0x7d) }],
    [1, 'tooLarge'],
  ])('a limit of %i bytes is kept, and no copy stays behind', async (limit, result) => {
    const copy = new File(Paths.cache, 'copy.json');
    copy.write('{}');
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'Roof solar.json' }] });
    expect(await files.pick(limit)).toEqual(result);
    expect(copy.exists).toBe(false);
  });

  test('closing the picker is no error', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick(100)).toBe('cancelled');
  });
});
