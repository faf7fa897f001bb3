import { z } from 'zod';
import type { Cancel, Clock } from '../clock';
import { capabilitySchema, deviceTypeSchema, type Sample } from '../device';
import type { Registers } from '../profiles/fields';
import type { RadioLink } from './radio';

/** What identifying a unit found. The phone stores it, so the next connection starts with values. */
export const unitIdentitySchema = z.object({
  address: z.int(),
  /** The id of the table that decodes it. */
  profile: z.string(),
  type: deviceTypeSchema,
  model: z.string(),
  /** Only units that speak our protocol have one, since stock serials repeat. */
  serial: z.string().optional(),
  firmwareVersion: z.string().optional(),
  capabilities: z.array(capabilitySchema),
  channelNames: z.array(z.string()),
  /** The ids of the table's variants that apply to it. */
  variants: z.array(z.string()).optional(),
  /** The reads that it does not serve, as `register+count`, and how it showed that. */
  lacks: z.record(z.string(), z.enum(['refused', 'ignored'])).optional(),
});
export type UnitIdentity = z.infer<typeof unitIdentitySchema>;

export const OWN_PROFILE_ID = 'sunberth';
export const speaksOurProtocol = ({ profile }: Pick<UnitIdentity, 'profile'>) =>
  profile === OWN_PROFILE_ID;

/** A user's command goes before a poll, and a poll before background work. */
export type Priority = 'command' | 'poll' | 'background';

/** One identified unit on an open link. */
export interface Unit {
  readonly identity: UnitIdentity;
  readonly link: RadioLink;
  readonly radioName?: string;
  readonly clock: Clock;
  /** Like every request, it rejects with a `RequestError` or a `RefusalError`. */
  read(register: number, count: number, priority: Priority): Promise<number[]>;
  /** Reads any registers of the unit's table, in as few requests as the unit allows. */
  readAll(registers: readonly number[], priority: Priority): Promise<Registers>;
  /** A message and its reply on the bulk channel. Only units that speak our protocol are asked. */
  ask(opcode: number, payload?: Uint8Array, timeoutMs?: number): Promise<Uint8Array>;
  /** Resolves on the acknowledgement, which proves nothing: read the register back. */
  write(register: number, value: number): Promise<void>;
  /** Reads a sample now, ahead of the polls, and reports it like any other. */
  refresh(): Promise<Sample>;
  /**
   * Resolves with the state read back, after reporting a sample that holds it. Rejects if no
   * read-back comes within the command time-out, and is never sent after that.
   */
  setSwitch(index: number, on: boolean): Promise<boolean>;
  /** Stops polling this unit's link until cancelled. */
  pausePolling(): Cancel;
}
