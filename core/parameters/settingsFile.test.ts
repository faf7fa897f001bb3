import { expect, test } from 'vitest';
import { watchStockUnit } from '../../dev/units/watchUnits';
import { readSettings } from '../profiles/readSettings';
import { readSettingsFile, writeSettingsFile } from './settingsFile';
import { rawValuesOf } from './values';

const { clock, unit } = await watchStockUnit('controller', { registers: { 0xe01d: [3] } });
const { settings } = await clock.until(readSettings(unit));
const subject = { model: 'RNG-CTRL-RVR40', systemV: 24, settings };
const text = writeSettingsFile(subject);
const values = rawValuesOf(settings.filter(({ writable }) => writable));
const read = (content) => readSettingsFile(Buffer.from(content), subject);
const windows = `\uFEFF${text.replaceAll('\n', '\r\n')}`;

test('the file holds true volts, not register contents', () => {
  expect(JSON.parse(text).settings).toMatchObject({ absorptionV: 28.8, loadMode: 'afterDusk3' });
});

test.each([
  ['as written', text],
  ['with a byte order mark and CRLF', windows],
  ['with its numbers in quotes', text.replace(/: ([\d.]+)/g, ': "$1"')],
  ['as UTF-16', Buffer.from(windows, 'utf16le')],
  ['as big-endian UTF-16', Buffer.from(windows, 'utf16le').swap16()],
  ['with values typed by hand', text.replace('28.8', '"28,8 V"').replace('"sealed"', '"Sealed "')],
])('a file saved %s loses nothing', (_, content) => expect(read(content)).toEqual({ values }));

test.each([
  ['tooLarge', text.padEnd(100_000)],
  ['notSettings', ''],
  ['notSettings', '{"units":[]}'],
  ['badValue', text.replace('28.8', 'null')],
  ['damaged', text.replace('28.8', '28,8')],
  ['damaged', text.replace('28.8', '2\0.8')],
  ['damaged', text.replace('28.8', '['.repeat(20_000) + ']'.repeat(20_000))],
  ['newerVersion', text.replace('"version": 1', '"version": 2')],
  ['otherModel', text.replace('RVR40', 'RVR20')],
  ['otherSystemV', text.replace('"systemV": 24', '"systemV": 12')],
  ['unknownSetting', text.replace('duskV', 'capacityAh')],
  ['badValue', text.replace('"sealed"', '"nickel"')],
  ['badValue', text.replace('28.8', '"28,800"')],
])('a bad file is refused as %s (%#)', (cause, content) => expect(read(content).cause).toBe(cause));

test('a file cut at any byte gives no values', () => {
  const cuts = Array.from(text.trimEnd(), (_, length) => read(text.slice(0, length)));
  expect(cuts.filter(({ cause }) => !cause)).toEqual([]);
});
