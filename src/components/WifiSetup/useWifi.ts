import type { Unit } from '@sunberth/core/link/unit';
import {
  readWifiStatus,
  scanWifi,
  type WifiNetwork,
  type WifiStatus,
} from '@sunberth/core/protocol/wifi';
import { SECOND, sleep } from '@sunberth/core/clock';
import { useEffect, useState } from 'react';

/** What the unit says of its Wi‑Fi, kept current while it is connected. */
export function useWifiStatus(unit: Unit | undefined) {
  const [status, setStatus] = useState<WifiStatus>();
  useEffect(() => {
    const left = new AbortController();
    async function follow(connected: Unit) {
      while (!left.signal.aborted) {
        await readWifiStatus(connected).then(setStatus, () => setStatus(undefined));
        await sleep(connected.clock, 2 * SECOND, left.signal);
      }
    }
    if (unit) void follow(unit);
    return () => left.abort();
  }, [unit]);
  return [unit && status, setStatus] as const;
}

/** The networks that the unit hears. `found` is undefined while it listens. */
export function useWifiScan(unit: Unit) {
  const [found, setFound] = useState<WifiNetwork[] | 'failed'>();
  const scanning = found === undefined;
  useEffect(() => {
    if (scanning) scanWifi(unit).then(setFound, () => setFound('failed'));
  }, [unit, scanning]);
  return { found, scanAgain: () => setFound(undefined) };
}
