import { MINUTE } from '@sunberth/core/clock';
import { expect, test } from 'vitest';
import { createVirtualClock } from '../../dev/virtualClock';
import { createAdmission, UNIT_LIMITS } from './admission';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const refusal = (code) =>
  expect.objectContaining({ code, details: { retryAfterS: expect.any(Number) } });

test('a unit that calls too often is refused for the rest of the minute, and no other is', async () => {
  const clock = createVirtualClock();
  const admit = createAdmission(clock);
  times(UNIT_LIMITS.requestsPerMinute, () => admit('noisy', 0));

  expect(() => admit('noisy', 0)).toThrow(refusal('rate_limited'));
  expect(() => admit('quiet', 300)).not.toThrow();
  await clock.advance(MINUTE);
  expect(() => admit('noisy', 0)).not.toThrow();
});

test('a unit with too many open reports can still poll for commands', () => {
  const admit = createAdmission(createVirtualClock());
  const [leave] = times(UNIT_LIMITS.openReportsPerUnit, () => admit('noisy', 300));

  expect(() => admit('noisy', 300)).toThrow(refusal('rate_limited'));
  expect(() => admit('noisy', 0)).not.toThrow();
  leave();
  expect(() => admit('noisy', 300)).not.toThrow();
});

test('backlogs and live reports do not use up each other’s room', () => {
  const admit = createAdmission(createVirtualClock());
  const size = UNIT_LIMITS.openBacklogBytes / 8;
  const [leave] = times(8, (unit) => admit(`backlog ${unit}`, size));
  expect(() => admit('one more', size)).toThrow(refusal('overloaded'));

  times(UNIT_LIMITS.openReports, (unit) => admit(`live ${unit}`, 300));
  expect(() => admit('one more', 300)).toThrow(refusal('overloaded'));
  leave();
  expect(() => admit('one more', size)).not.toThrow();
});
