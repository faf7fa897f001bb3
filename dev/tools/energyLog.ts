import { readFileSync } from 'node:fs';
import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE } from '@sunberth/core/clock';
import type { Sample } from '@sunberth/core/device';
import { VALUE_SPECS, type ValueKey, type Values } from '@sunberth/core/values';
import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';

/** A fault in the file or the arguments, with a message that says how to mend it. */
export class EnergyLogError extends Error {}

const REQUIRED = ['time', 'solarW', 'loadW'];
const VALUE_COLUMNS: ValueKey[] = ['solarW', 'loadW', 'batteryW', 'socPct'];
const DELIMITERS = [',', ';', '\t', '|'];
const ISO_TIME =
  /^(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(Z|[+-]\d\d(?::?\d\d)?)?$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const MAYBE_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const NOT_MEASURED = /^(n\/?a|nan|null)$/i;

interface Row {
  line: number;
  cells: string[];
}

const columnName = (cell: string) => cell.toLowerCase().replace(/[^a-z\d]/g, '');
const fail = (line: number, problem: string): never => {
  throw new EnergyLogError(`Line ${line}: ${problem}`);
};

/** Skips a title above the header, and rows of units, totals or nothing below it. */
function readTable(text: string) {
  const lines = text.split(/\r\n?|\n/);
  const top = lines.findIndex((line) =>
    REQUIRED.every((name) => columnName(line).includes(columnName(name))),
  );
  const delimiter = DELIMITERS.find((mark) => lines[top]?.includes(mark)) ?? ',';
  const { data, errors } = Papa.parse<string[]>(lines.slice(top).join('\n'), { delimiter });
  const header = (data[0] ?? []).map(columnName);
  if (top < 0 || !REQUIRED.every((name) => header.includes(columnName(name)))) {
    throw new EnergyLogError(`No header row names the columns ${REQUIRED.join(', ')}.`);
  }
  for (const { row = 0, message } of errors) fail(top + row + 1, `${message}.`);
  const repeated = header.find((name, column) => name && header.indexOf(name) < column);
  if (repeated) fail(top + 1, `two columns are named "${repeated}". Remove one.`);

  const timeColumn = header.indexOf('time');
  const rows = data
    .map((cells, row): Row => ({ line: top + row + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(
      ({ cells }) =>
        /\d/.test(cells.join()) && !/^(time|total|sum)$/i.test(cells[timeColumn] ?? ''),
    );
  for (const { line, cells } of rows) {
    if (cells.slice(header.length).some(Boolean)) fail(line, 'it has more cells than the header.');
  }
  return { header, timeColumn, rows, delimiter };
}

function readTime(cell: string, zone: string, line: number): number {
  const [, year, month, day, time, offset] =
    ISO_TIME.exec(cell.toUpperCase().replace('UTC', 'Z')) ?? [];
  const at = parseISO(`${year}-${month}-${day}T${time}${offset ?? 'Z'}`).getTime();
  if (Number.isNaN(at)) {
    fail(line, `time "${cell}" is not in a form such as 2027-06-08T14:05:00+02:00.`);
  }
  if (offset) return at;
  const offsets = new Set([-DAY, DAY].map((shift) => tzOffset(zone, new Date(at + shift))));
  const [only, other] = [...offsets].filter(
    (minutes) => tzOffset(zone, new Date(at - minutes * MINUTE)) === minutes,
  );
  return only === undefined || other !== undefined
    ? fail(line, `the clocks of ${zone} change at "${cell}". Add its offset, such as +02:00.`)
    : at - only * MINUTE;
}

/** Whether `1.234` or `1,234` is a decimal can only be told from the rest of the file. */
function decimalMark(cells: string[], delimiter: string): string | undefined {
  const telling = cells.find((cell) => /[.,]/.test(cell) && !MAYBE_THOUSANDS.test(cell));
  return telling?.match(/[.,](?=[^.,]*$)/)?.[0] ?? (delimiter === ',' ? '.' : undefined);
}

function readValue(key: ValueKey, cell: string, mark: string | undefined, line: number): number {
  let text = cell
    .normalize('NFKC')
    .replace(new RegExp(` ?${VALUE_SPECS[key].unit}$`), '')
    .replace('−', '-')
    .replace(/(?<=\d)[ '’](?=\d{3}\b)/g, '');
  if (MAYBE_THOUSANDS.test(text) && !mark) {
    fail(line, `${key} "${cell}" could be a decimal or thousands. Write it without grouping.`);
  }
  if (mark) text = text.replace(/(?<=\d)[.,](?=\d{3}\b)/g, (found) => (found === mark ? mark : ''));
  const value = DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (!Number.isFinite(value)) {
    fail(line, `${key} "${cell}" is not a number. Leave the cell empty if it was not measured.`);
  }
  return value;
}

/** The samples of a CSV log, oldest first, each once. A time with no offset is read in `zone`. */
export function parseEnergyLog(text: string, zone: string): Sample[] {
  if (Number.isNaN(tzOffset(zone, new Date(0)))) {
    throw new EnergyLogError(`"${zone}" is not a time zone. Use a name such as Europe/Berlin.`);
  }
  const { header, timeColumn, rows, delimiter } = readTable(text);
  const columns = VALUE_COLUMNS.map((key) => ({ key, column: header.indexOf(columnName(key)) }));
  const mark = decimalMark(
    rows.flatMap(({ cells }) => columns.map(({ column }) => cells[column] ?? '')),
    delimiter,
  );
  const samples = new Map<number, Values>();
  for (const { line, cells } of rows) {
    const at = readTime(cells[timeColumn] ?? '', zone, line);
    const values = samples.get(at) ?? {};
    for (const { key, column } of columns) {
      const cell = cells[column];
      if (!cell || NOT_MEASURED.test(cell)) continue;
      const value = /^-?\d{1,15}$/.test(cell) ? Number(cell) : readValue(key, cell, mark, line);
      if ((values[key] ?? value) !== value) {
        fail(line, `an earlier row has the same time and another ${key}. Remove one of them.`);
      }
      values[key] = value;
    }
    if (Object.keys(values).length > 0) samples.set(at, values);
  }
  if (samples.size === 0) throw new EnergyLogError('The file has no readings under its header.');
  return [...samples].map(([at, values]) => ({ at, values })).sort((a, b) => a.at - b.at);
}

export function readEnergyLog(file: string, zone: string): Sample[] {
  let text;
  try {
    text = readFileSync(file, 'utf8');
  } catch (cause) {
    throw new EnergyLogError(`Cannot read ${file}. ${String(cause)}`);
  }
  return parseEnergyLog(text, zone);
}
