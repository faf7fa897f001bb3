import { DAY, HOUR, SECOND } from '@sunberth/core/clock';
import { BUCKET_MS, type Bucket } from '@sunberth/core/energy/bucket';
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

export const BANK_VOLTS = 12.5;
const STANDBY_W = 5;

/** A quarter hour as a control unit records it, at steady powers. */
export function steadyBucket(
  start: number,
  { loadW = 0, solarW = 0, shoreW = 0, alternatorW = 0 },
): Bucket {
  const seconds = BUCKET_MS / SECOND;
  const stat = (mean: number) => ({ mean, min: mean, max: mean, seconds });
  const wh = (watts: number) => (Math.max(0, watts) * BUCKET_MS) / HOUR;
  const batteryW = solarW + shoreW + alternatorW - loadW;
  return {
    start,
    seconds,
    metrics: {
      loadW: stat(loadW),
      solarW: stat(solarW),
      batteryW: stat(batteryW),
      batteryV: stat(BANK_VOLTS),
    },
    wh: {
      solar: wh(solarW),
      load: wh(loadW),
      shore: wh(shoreW),
      alternator: wh(alternatorW),
      batteryOut: wh(-batteryW),
    },
  };
}

/**
 * A camper's quarter hours from the midnight `start`. Cold snaps of about four days add a heater,
 * the evening habit changes about monthly, and one day in ten is spent on shore power. On a day
 * that `isParked`, nobody lives in it.
 */
export function simulateSeason(
  seed: number,
  start: number,
  days: number,
  isParked: (day: number) => boolean = () => false,
) {
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  const around = (spread: number) => Math.exp(spread * normal());
  const baseW = 20 + 30 * random();
  let eveningW = 20 + 70 * random();
  let cold = false;

  return range(days).map((day) => {
    if (random() < 1 / 30) eveningW = 20 + 70 * random();
    if (random() < (cold ? 1 / 4 : 1 / 25)) cold = !cold;
    const [weather, mood, sun] = [around(0.08), around(0.25), 300 + 300 * random()];
    const onShore = random() < 0.1;
    // A day runs from noon to noon, so that each night has one weather.
    const noon = start + day * DAY + 12 * HOUR;
    const buckets = range(noon, noon + DAY, BUCKET_MS).map((at) => {
      const hour = ((at - start) % DAY) / HOUR;
      const heaterW = cold && (hour >= 17 || hour < 9) ? 25 : 0;
      const livedInW =
        (baseW + heaterW) * weather + (hour >= 18 && hour < 23 ? eveningW * mood : 0);
      const loadW = (isParked(day) ? STANDBY_W : livedInW) * around(0.3);
      const solarW = sun * Math.max(0, Math.sin((Math.PI * (hour - 6)) / 12));
      return steadyBucket(at, { loadW, solarW, shoreW: onShore ? loadW : 0 });
    });
    return { noon, onShore, buckets };
  });
}
