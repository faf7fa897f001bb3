import { getTelemetry } from '@sunberth/core/api/devices';
import { postReport, type Report } from '@sunberth/core/api/reports';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { acceptedSamples } from './acceptedSamples';
import { readTelemetry } from './latest';
import type { StoreReport } from './storeReports';

async function describeUnit(
  db: Queryable,
  serial: string,
  description: NonNullable<Report['description']>,
) {
  await db.query(
    `UPDATE units SET firmware_version = $2, capabilities = $3, channel_names = $4
     WHERE serial = $1
       AND (firmware_version, capabilities, channel_names) IS DISTINCT FROM ($2, $3, $4)`,
    [serial, description.firmwareVersion, description.capabilities, description.channelNames],
  );
}

export function mountReports({ serve, db, clock }: ServerContext, storeReport: StoreReport): void {
  serve(postReport, async ({ unit, body }) => {
    const samples = acceptedSamples(body, clock.now());
    if (body.description) await describeUnit(db, unit.serial, body.description);
    const kept = await storeReport(unit, body.intervalS, samples);
    return { serverTime: clock.now(), kept };
  });

  serve(getTelemetry, ({ device }) => readTelemetry(db, device.id, clock.now()));
}
