import { runRules } from '@sunberth/core/alarms/engine';
import { CODES } from '@sunberth/core/alarms/rules';
import { toAlarm } from '@sunberth/core/alarms/texts';
import { ALARM_PAGE } from '@sunberth/core/api/alarms';
import { DAY, HOUR, MINUTE, SECOND } from '@sunberth/core/clock';
import { expect, test } from 'vitest';
import { samplesAfter } from '../../../dev/alarms/samples';
import { withFirstPageOnly, withPage, withStatus } from './cloudLedger';
import { EMPTY_LEDGER, rowsOf, withSample, withUnitLog } from './ledger';

const T = Date.UTC(2027, 5, 8);
const LOW = CODES.batteryLow;

const hear = (ledger, start, ...stretches) =>
  samplesAfter(start, ...stretches).reduce(withSample, ledger);

const alarms = (episodes) => episodes.map((episode) => toAlarm('7', episode));

function fromCloud(ledger, judgedAt, episodes, { skewMs = 0, values = {} } = {}) {
  const status = {
    deviceId: '7',
    active: alarms(episodes.filter(({ clearedAt }) => !clearedAt)),
    judgedAt: new Date(judgedAt).toISOString(),
    chosen: null,
  };
  const latest = { at: judgedAt + skewMs, values };
  return withPage(withStatus(ledger, status, skewMs, latest), '7', alarms(episodes), false);
}

const ends = (ledger) => rowsOf(ledger).map(({ clearedAt }) => clearedAt ?? 'active');

test('an episode seen over Bluetooth, in the unit’s log and by the cloud is one row', () => {
  let ledger = hear(EMPTY_LEDGER, T + HOUR, [HOUR, { faults: [214] }], [HOUR, {}]);
  for (const jitter of [0, 700]) {
    const entry = { code: 214, raisedAt: T + jitter, clearedAt: T + 2 * HOUR + jitter };
    ledger = withUnitLog(ledger, [entry]);
  }
  const reported = { code: 214, raisedAt: T + 20 * SECOND, clearedAt: T + 2 * HOUR + 40 * SECOND };
  expect(rowsOf(fromCloud(ledger, T + 3 * HOUR, [reported]))).toEqual([
    { code: 214, raisedAt: T, clearedAt: reported.clearedAt },
  ]);
});

test('a phone whose clock is a day ahead still shows one row', () => {
  const ledger = hear(EMPTY_LEDGER, T + DAY, [HOUR, { faults: [214] }], [HOUR, {}]);
  const reported = { code: 214, raisedAt: T, clearedAt: T + HOUR };
  expect(rowsOf(fromCloud(ledger, T + 2 * HOUR, [reported], { skewMs: DAY }))).toHaveLength(1);
});

test('an alarm that the phone left active ends when the cloud saw it end', () => {
  const left = hear(EMPTY_LEDGER, T, [HOUR, { socPct: 15 }]);
  const episodes = [
    { code: LOW, raisedAt: T + DAY },
    { code: LOW, raisedAt: T, clearedAt: T + 5 * HOUR },
  ];
  expect(ends(fromCloud(left, T + 2 * DAY, episodes))).toEqual(['active', T + 5 * HOUR]);
});

test('two episodes that the cloud saw stay two for a phone that saw one end of each', () => {
  const left = hear(EMPTY_LEDGER, T, [HOUR, { socPct: 15 }]);
  const back = hear(left, T + 2 * DAY, [MINUTE, { socPct: 15 }]);
  const told = fromCloud(back, T + 2 * DAY, [
    { code: LOW, raisedAt: T + 47 * HOUR },
    { code: LOW, raisedAt: T, clearedAt: T + 5 * HOUR },
  ]);
  expect(rowsOf(told)).toMatchObject([{ raisedAt: T + 47 * HOUR }, { clearedAt: T + 5 * HOUR }]);
  expect(ends(hear(told, T + 2 * DAY + MINUTE, [HOUR, {}]))).toEqual([
    T + 2 * DAY + 90 * SECOND,
    T + 5 * HOUR,
  ]);
});

test('the cloud ends an alarm that it never held only on a reading that rules it out', () => {
  const left = hear(EMPTY_LEDGER, T, [HOUR, { socPct: 15 }]);
  expect(ends(fromCloud(left, T + DAY, []))).toEqual(['active']);
  expect(ends(fromCloud(left, T - DAY, [], { values: { socPct: 90 } }))).toEqual(['active']);
  expect(ends(fromCloud(left, T + DAY, [], { values: { socPct: 90 } }))).toEqual([T + HOUR]);
});

test('with the router dead, Bluetooth clears the cloud’s alarm but not its "no data"', () => {
  const stale = fromCloud(EMPTY_LEDGER, T + HOUR, [
    { code: CODES.noData, raisedAt: T + HOUR },
    { code: LOW, raisedAt: T },
  ]);
  const stillLowish = hear(stale, T + DAY, [HOUR, { socPct: 22 }]);
  expect(ends(stillLowish)).toEqual(['active', 'active']);
  const charged = hear(stillLowish, T + DAY + HOUR, [HOUR, { socPct: 60 }]);
  expect(ends(charged)).toEqual(['active', T + DAY + HOUR + 30 * SECOND]);
});

test('an alarm that ended while nobody watched claims no duration beyond what was seen', () => {
  const left = hear(EMPTY_LEDGER, T, [HOUR, { socPct: 15 }]);
  expect(rowsOf(hear(left, T + 6 * DAY, [SECOND, { socPct: 95 }]))).toMatchObject([
    { code: LOW, clearedAt: T + HOUR, endUnseen: true },
  ]);
  expect(ends(hear(left, T + 6 * DAY, [HOUR, { socPct: 14 }]))).toEqual(['active']);
});

test('the same holds for one that only the cloud saw begin', () => {
  const stale = fromCloud(EMPTY_LEDGER, T + HOUR, [{ code: LOW, raisedAt: T }]);
  expect(rowsOf(hear(stale, T + 6 * DAY, [HOUR, { socPct: 95 }]))).toMatchObject([
    { code: LOW, clearedAt: T + HOUR, endUnseen: true },
  ]);
});

test('an owner who only ever takes a short look still gets the alarm, as on the server', () => {
  const looks = [T, T + 3 * HOUR].flatMap((at) =>
    samplesAfter(at, [SECOND, { socPct: 15, greyTankPct: 95 }]),
  );
  const { episodes } = runRules([], looks, EMPTY_LEDGER.levels);
  expect(episodes).toHaveLength(2);
  expect(new Set(rowsOf(looks.reduce(withSample, EMPTY_LEDGER)))).toEqual(new Set(episodes));
});

test.each([10 * MINUTE, DAY])('a clock set back by %i ms does not hold up an alarm', (ms) => {
  const suspected = hear(EMPTY_LEDGER, T, [SECOND, { socPct: 15 }]);
  expect(ends(hear(suspected, T - ms, [MINUTE, { socPct: 15 }]))).toEqual(['active']);
});

test('an alarm that clears after the clock was set back has no negative duration', () => {
  const raised = hear(EMPTY_LEDGER, T, [MINUTE, { socPct: 15 }]);
  const [row] = rowsOf(hear(raised, T - DAY, [MINUTE, { socPct: 15 }], [HOUR, {}]));
  expect(row.clearedAt).toBe(row.raisedAt);
});

test('on a phone with a wrong clock, a slower answer does not bring a cleared alarm back', () => {
  const ask = (ledger, skewMs) =>
    fromCloud(ledger, T + HOUR, [{ code: LOW, raisedAt: T }], { skewMs });
  const cleared = hear(ask(EMPTY_LEDGER, MINUTE), T + DAY, [MINUTE, { socPct: 95 }]);
  expect(ends(ask(cleared, MINUTE + 300))).toEqual([T + HOUR + MINUTE]);
});

test('a code in the unit’s log that no sample can clear does not stay active for ever', () => {
  const logged = withUnitLog(EMPTY_LEDGER, [{ code: 950, raisedAt: T }]);
  expect(ends(hear(logged, T, [HOUR, {}]))).not.toContain('active');
});

test('what is stored stays bounded under a fault that comes and goes', () => {
  const flapping = Array.from({ length: 1000 }, (_, i) => [
    2 * MINUTE,
    { faults: i % 2 ? [] : [303] },
  ]);
  expect(hear(EMPTY_LEDGER, T, ...flapping).past).toHaveLength(200);
});

test('older pages are kept only while they join the newest without a hole', () => {
  const all = alarms(
    Array.from({ length: 500 }, (_, i) => ({ code: 10, raisedAt: T - i * HOUR, clearedAt: T })),
  );
  const page = (from) => all.slice(from, from + ALARM_PAGE);
  const scrolled = withPage(withPage(EMPTY_LEDGER, '7', page(200), false), '7', page(300), true);

  expect(withPage(scrolled, '7', page(195), false).cloud.listed).toHaveLength(205);
  expect(withPage(scrolled, '7', page(0), false).cloud.listed).toHaveLength(ALARM_PAGE);
  expect(withFirstPageOnly(scrolled).cloud.listed).toHaveLength(ALARM_PAGE);
});
