import { expect, test } from 'vitest';
import { timeAtPresentCurrent } from './battery';
import { HOUR } from './clock';

test.each([
  [{ batteryA: 10, socPct: 75, capacityAh: 200 }, 5 * HOUR],
  [{ batteryA: -10, socPct: 75, capacityAh: 200 }, 15 * HOUR],
  [{ batteryA: -10, socPct: 75 }, undefined],
  [{ batteryA: 0, socPct: 75, capacityAh: 200 }, undefined],
  [{ batteryA: 2, socPct: 100, capacityAh: 200 }, undefined],
  [{ batteryA: -0.01, socPct: 75, capacityAh: 200 }, undefined],
])('%o lasts or fills in %s ms', (values, ms) => {
  expect(timeAtPresentCurrent(values)).toBe(ms);
});
