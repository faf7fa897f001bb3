import { episodeId } from '@sunberth/core/alarms/episode';
import { getAlarmStatus, listAlarms, setAlarmLevels } from '@sunberth/core/api/alarms';
import { dequal } from 'dequal/lite';
import type { BaseServices } from '../baseServices';
import { withPage, withStatus } from './cloudLedger';
import type { Ledgers } from './ledgers';

/** Keeps the bound devices' ledgers in step with the server. Each step rejects if it cannot. */
export function createCloudSync(
  { platform, cloud, devices, telemetry }: BaseServices,
  ledgers: Ledgers,
) {
  let lastAsked = 0;
  /** A status that was asked for before this one, or before levels were sent, would undo them. */
  let oldestWanted = 0;
  const skewMs = () => platform.clock.now() - cloud.serverNow();

  async function sendLevels(deviceId: string) {
    const id = devices.get(deviceId)?.cloud?.id;
    const { levels, unsentSince } = ledgers.get(deviceId);
    if (!id || unsentSince === undefined) return;
    const chosenAt = new Date(Math.max(0, unsentSince - skewMs())).toISOString();
    const kept = await cloud.call(setAlarmLevels, { params: { id }, body: { levels, chosenAt } });
    oldestWanted = lastAsked + 1;
    if (ledgers.get(deviceId).levels !== levels) return;
    ledgers.update(deviceId, (was) => ({ ...was, levels: kept.levels, unsentSince: undefined }));
  }

  async function loadPage(deviceId: string, older: boolean) {
    const id = devices.get(deviceId)?.cloud?.id;
    if (!id) return;
    const lastListed = () => ledgers.get(deviceId).cloud?.listed.slice(-1).map(episodeId)[0];
    const before = older ? lastListed() : undefined;
    const alarms = await cloud.call(listAlarms, { params: { id }, query: { before } });
    if (devices.get(deviceId)?.cloud?.id !== id || (older && before !== lastListed())) return;
    ledgers.update(deviceId, (ledger) => withPage(ledger, id, alarms, older));
  }

  async function loadStatus() {
    const mine = ++lastAsked;
    const statuses = await cloud.call(getAlarmStatus, {});
    if (mine < oldestWanted) return;
    oldestWanted = mine;

    const followUps = statuses.flatMap((status) => {
      const id = devices.byCloudId(status.deviceId)?.id;
      if (!id) return [];
      const active = () => ledgers.get(id).cloud?.active ?? [];
      const before = active();
      const { sample } = telemetry.status(id);
      ledgers.update(id, (ledger) => withStatus(ledger, status, skewMs(), sample));
      // Only the list says when an alarm ended.
      const mayHaveEnded = before.length > 0 && !dequal(before, active());
      return [sendLevels(id), ...(mayHaveEnded ? [loadPage(id, false)] : [])];
    });
    await Promise.all(followUps);
  }

  return { sendLevels, loadPage, loadStatus };
}
