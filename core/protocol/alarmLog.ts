import type { Episode } from '../alarms/episode';
import { chunks, viewOf } from '../bytes';
import { SECOND } from '../clock';
import type { Unit } from '../link/unit';
import { OPCODES } from './messages';

const ENTRY_BYTES = 10;

/** The latest episodes that a unit of our protocol has recorded, newest first, in the phone's time. */
export async function readAlarmLog(unit: Unit): Promise<Episode[]> {
  const reply = await unit.ask(OPCODES.alarmLog);
  const entries = chunks(reply.subarray(4), ENTRY_BYTES).filter(
    ({ length }) => length === ENTRY_BYTES,
  );
  if (entries.length === 0) return [];
  const offsetMs = clockOffset(unit.clock.now(), viewOf(reply).getUint32(0) * SECOND);

  return entries.map(viewOf).map((entry) => {
    const timeAt = (offset: number) => entry.getUint32(offset) * SECOND + offsetMs;
    const episode = { code: entry.getUint16(0), raisedAt: timeAt(2) };
    return entry.getUint32(6) === 0 ? episode : { ...episode, clearedAt: timeAt(6) };
  });
}

/** Clocks this close count as equal, so that reading the log twice gives the same times. */
const SAME_TIME_MS = 10 * SECOND;

const clockOffset = (phoneNow: number, unitNow: number) =>
  Math.abs(phoneNow - unitNow) <= SAME_TIME_MS ? 0 : phoneNow - unitNow;
