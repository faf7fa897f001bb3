import { pollCommands, postReadBack, setSwitch } from '@sunberth/core/api/commands';
import { ApiError } from '@sunberth/core/api/errors';
import { HOUR, MINUTE, SECOND } from '@sunberth/core/clock';
import { COMMAND_TIMEOUT_MS } from '@sunberth/core/device';
import type { ServerContext } from '../context';
import { createBatcher } from '../database/batcher';
import { longPoll } from '../http/longPoll';
import { acceptedSamples } from '../reports/acceptedSamples';
import { encodeSamples } from '../reports/sampleCodec';
import type { StoreReport } from '../reports/storeReports';
import {
  commandTopic,
  findReadBack,
  forgetOldCommands,
  issueCommand,
  readBackTopic,
  readOpenCommands,
  saveReadBack,
} from './switchCommands';

export function mountCommands(context: ServerContext, storeReport: StoreReport): void {
  const { serve, db, clock, every } = context;

  // After a restart or a lost connection, every unit's poll reads at the same moment.
  const openCommandsOf = createBatcher({
    run: (serials: string[]) => readOpenCommands(db, serials, clock.now()),
    lanes: 1,
    fullAt: 500,
    maxWaiting: 100_000,
  });

  serve(pollCommands, async ({ unit: { serial }, query: { cursor, waitS }, response }) => {
    // The unit sent its poll before this, so a deadline that it counts from then is never late.
    const receivedAt = clock.now();
    if (cursor === undefined) {
      return { cursor: (await openCommandsOf(serial)).at(-1)?.issuedAt ?? 0, commands: [] };
    }
    const found = await longPoll(context, {
      response,
      topic: commandTopic(serial),
      holdMs: waitS * SECOND,
      async read() {
        const unseen = (await openCommandsOf(serial)).filter(({ issuedAt }) => issuedAt > cursor);
        return unseen.length > 0 ? unseen : undefined;
      },
    });
    return {
      cursor: found?.at(-1)?.issuedAt ?? cursor,
      commands: (found ?? []).map(({ commandId, index, on, expiresAt }) => ({
        commandId,
        index,
        on,
        runWithinMs: expiresAt - receivedAt,
      })),
    };
  });

  serve(postReadBack, async ({ unit, params, body }) => {
    const samples = acceptedSamples(body, clock.now());
    const kept = await storeReport(unit, body.intervalS, samples);
    if (kept > 0) await saveReadBack(db, unit.serial, params.commandId, encodeSamples(samples));
    return { serverTime: clock.now(), kept };
  });

  serve(setSwitch, async ({ device, params: { index }, body, response }) => {
    const { commandId, on } = body;
    const now = clock.now();
    const askedMs = Date.parse(body.expiresAt) - now;
    if (askedMs > MINUTE) {
      throw new ApiError('clock_wrong', undefined, { fields: { serverTime: now } });
    }
    const expiresAt = now + Math.min(askedMs, COMMAND_TIMEOUT_MS);
    if (expiresAt > now) await issueCommand(db, device, { commandId, index, on, expiresAt }, now);

    const readBack = await longPoll(context, {
      response,
      topic: readBackTopic(device.serial),
      holdMs: expiresAt - clock.now(),
      // The unit can still run the command through another process.
      throughShutdown: true,
      read: () => findReadBack(db, device.id, commandId, clock.now()),
    });
    if (!readBack) throw new ApiError('command_timeout');
    return readBack;
  });

  every(HOUR, 'forgetting old commands', () => forgetOldCommands(db, clock.now()));
}
