import { deviceFault } from '@sunberth/core/alarms/deviceFaults';
import { MINUTE } from '@sunberth/core/clock';
import { dumpSchema, type Dump } from '@sunberth/core/link/dump';
import { readSettings } from '@sunberth/core/profiles/readSettings';
import { trueValue } from '@sunberth/core/profiles/settings';
import { createStockUnit } from './stockUnit';
import { watchUnits } from './watchUnits';

/** What the app makes of a register dump, ordered by address. */
export async function inspectDump(json: unknown) {
  const { radioName, units } = dumpSchema.parse(json);
  const { clock, session, found, latest } = watchUnits(units.map(createStockUnit), { radioName });
  await clock.until(session.searched);
  await clock.advance(MINUTE);

  const reports = [];
  for (const unit of found.sort((one, other) => one.identity.address - other.identity.address)) {
    const { address, type, model, firmwareVersion, capabilities } = unit.identity;
    const { settings, systemV } = await clock.until(readSettings(unit));
    const { values = {}, faults = [] } = latest(address) ?? {};
    reports.push({
      address,
      type,
      model,
      firmwareVersion,
      capabilities,
      values,
      parameters: Object.fromEntries(
        settings.map((each) => [each.key, trueValue(each, each.raw, systemV)]),
      ),
      alarms: faults.map(deviceFault),
    });
  }
  session.close();
  return reports;
}

/** What the app makes of one unit. */
export async function inspectUnit(unit: Dump['units'][number], radioName?: string) {
  const [report] = await inspectDump({ radioName, units: [unit] });
  return report;
}
