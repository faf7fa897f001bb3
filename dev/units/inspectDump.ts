import { deviceFault } from '@sunberth/core/alarms/deviceFaults';
import { SECOND } from '@sunberth/core/clock';
import { dumpSchema, type Dump } from '@sunberth/core/link/dump';
import type { Unit } from '@sunberth/core/link/unit';
import { readSettings } from '@sunberth/core/profiles/readSettings';
import { trueValue } from '@sunberth/core/profiles/settings';
import { createStockUnit } from './stockUnit';
import { watchOne, watchUnits } from './watchUnits';

const USUAL_ADDRESSES_MS = 20 * SECOND;
/** Time for the last unit found to give a sample, even if it ignores some reads. */
const SETTLE_MS = 90 * SECOND;

/** What the app makes of a register dump, ordered by address. */
export async function inspectDump(json: unknown) {
  const { radioName, units } = dumpSchema.parse(json);
  const watch = watchUnits(units.map(createStockUnit), { radioName });
  await watch.clock.advance(USUAL_ADDRESSES_MS);
  // Polling a full hub through the minutes that the other addresses take would be most of the work.
  const resumePolling = watch.found[0]?.pausePolling();
  await watch.clock.until(watch.session.searched);
  resumePolling?.();
  await watch.clock.advance(SETTLE_MS);

  const reports = [];
  for (const unit of watch.found) reports.push(await reportOn(unit, watch));
  return reports.sort((one, other) => one.address - other.address);
}

/** The same for a single unit, without waiting for the search to end. */
export async function inspectUnit(dump: Dump['units'][number], radioName?: string) {
  const watch = await watchOne(createStockUnit(dump), { radioName });
  if (dump.silentWhenUnknown) await watch.clock.advance(SETTLE_MS);
  return reportOn(watch.unit, watch);
}

async function reportOn(unit: Unit, { clock, latest }: ReturnType<typeof watchUnits>) {
  const { address, type, model, firmwareVersion, capabilities } = unit.identity;
  const { settings, systemV, systemVInDoubt } = await clock.until(readSettings(unit));
  const { values = {}, faults = [] } = latest(address) ?? {};
  const parameters = Object.fromEntries(
    settings.map((each) => [each.key, trueValue(each, each.raw, systemV)]),
  );
  const alarms = faults.map(deviceFault);
  const isGuess = systemVInDoubt && settings.some(({ per12V }) => per12V);
  const found = { address, type, model, firmwareVersion, capabilities, values, parameters, alarms };
  return isGuess ? { ...found, guessedSystemV: systemV } : found;
}
