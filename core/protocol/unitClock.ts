import { uint32Bytes } from '../bytes';
import { SECOND } from '../clock';
import type { Unit } from '../link/unit';
import { OPCODES } from './messages';

/** A time as units keep it: whole seconds since the Unix epoch, in 32 bits. */
export const timeBytes = (at: number) =>
  uint32Bytes(Math.min(Math.max(Math.ceil(at / SECOND), 0), 0xffff_ffff));

/** A unit with no Wi‑Fi has only the phone to date its logs by. */
export async function setUnitClock(unit: Unit): Promise<void> {
  await unit.ask(OPCODES.setClock, Uint8Array.from(timeBytes(unit.clock.now())));
}
