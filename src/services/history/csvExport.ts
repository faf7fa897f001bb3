import { BUCKET_MS, flowsIn, metricsIn, type Period } from '@sunberth/core/energy/bucket';
import { recordedPct } from '@sunberth/core/energy/periods';
import type { DeviceDay } from '@sunberth/core/profiles/dailyLog';
import { VALUE_SPECS } from '@sunberth/core/values';
import { formatISO } from 'date-fns/formatISO';
import type { i18n } from 'i18next';
import Papa from 'papaparse';
import type { HistoryView } from './views';

export type ExportKind = 'quarters' | 'days' | 'ownDays';

/** Without it Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run. A plain negative number is left alone. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@]|^[\t\r]/;

type Column<Row> = [heading: string, cell: (row: Row) => string | number | undefined];

const dateOf = (at: number) => formatISO(at, { representation: 'date' });
const timeOf = (at: number) => formatISO(at).slice(0, 16).replace('T', ' ');
const offsetOf = (at: number) => `UTC${formatISO(at).slice(19).replace('Z', '')}`;
const toKWh = (wh: number | undefined) => wh && wh / 1000;

export function exportsOf({ buckets, days, ownDays }: HistoryView): ExportKind[] {
  const has = { quarters: buckets.length > 0, days: days.some((day) => day.seconds > 0), ownDays };
  return (['quarters', 'days', 'ownDays'] as const).filter((kind) => has[kind]);
}

/** A table with the marks that a spreadsheet set to `locale` expects. */
export function toCsvFile(
  kind: ExportKind,
  view: HistoryView,
  { name, locale, i18n }: { name: string; locale: string; i18n: i18n },
) {
  const t = i18n.getFixedT(null, ['history', 'common']);
  const decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  const delimiter = decimalMark === ',' || /-(CH|LI)\b/.test(locale) ? ';' : ',';

  function file<Row>(title: string, rows: Row[], given: Column<Row>[]) {
    const columns: Column<Row>[] = [[t('export.device'), () => name], ...given];
    const data = rows.map((row) =>
      columns.map(([, cell]) => {
        const value = cell(row) ?? '';
        return typeof value === 'string'
          ? value
          : String(Number(value.toFixed(4))).replace('.', decimalMark);
      }),
    );
    const fields = columns.map(([heading]) => heading);
    const table = Papa.unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA });
    return { name: `${name} ${title}.csv`, mimeType: 'text/csv', text: BYTE_ORDER_MARK + table };
  }

  const totalsColumns = (periods: Period[]): Column<Period>[] => [
    [
      `${t('figure.recorded')} (%)`,
      (row) => Math.round(recordedPct(row.seconds, row, view.at) * 10) / 10,
    ],
    ...flowsIn(periods).map((flow): Column<Period> => [
      `${t(`flow.${flow}`)} (kWh)`,
      ({ wh }) => toKWh(wh[flow]),
    ]),
    ...metricsIn(periods).flatMap((metric) =>
      (['mean', 'min', 'max'] as const).map((field): Column<Period> => [
        `${t(`export.${field}`, { metric: t(`common:value.${metric}`) })} (${VALUE_SPECS[metric].unit})`,
        ({ metrics: { [metric]: stat } }) => stat && Math.round(stat[field] * 100) / 100,
      ]),
    ),
  ];

  if (kind === 'ownDays') {
    const { days = [], readAt = view.at } = view.ownDays ?? {};
    const figures: Column<DeviceDay>[] = [
      ...(['solar', 'charge', 'load'] as const).map((flow): Column<DeviceDay> => [
        `${t(`flow.${flow}`)} (kWh)`,
        (day) => toKWh(day[`${flow}Wh`]),
      ]),
      [`${t('figure.peak')} (W)`, (day) => day.peakW],
    ];
    return file(`${t('export.ownDays')} ${dateOf(readAt)}`, days, [
      [t('export.readAt'), () => timeOf(readAt)],
      [t('export.daysBefore'), (day) => day.daysAgo],
      ...figures.filter(([, cell]) => days.some((day) => cell(day) !== undefined)),
    ]);
  }

  const days = view.days.filter(({ start }) => start <= view.at);
  const dates = new Set([days[0], days.at(-1)].map((day) => dateOf(day?.start ?? view.at)));
  const title = [t(`export.${kind}`), ...dates].join(' ');
  if (kind === 'days') {
    return file(title, days, [
      [t('export.date'), (day) => dateOf(day.start)],
      ...totalsColumns(days),
    ]);
  }
  const quarters = view.buckets.map((bucket) => ({ ...bucket, end: bucket.start + BUCKET_MS }));
  return file<Period>(title, quarters, [
    [t('export.start'), ({ start }) => timeOf(start)],
    [t('export.zone'), ({ start }) => offsetOf(start)],
    ...totalsColumns(quarters),
  ]);
}
