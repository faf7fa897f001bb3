import { z } from 'zod';
import type { Cancel } from '../clock';
import { capabilitySchema, deviceTypeSchema, type Sample } from '../device';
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

/** A user's command goes before a poll, and a poll before background work. */
export type Priority = 'command' | 'poll' | 'background';

/** One identified unit on an open link. */
export interface Unit {
  readonly identity: UnitIdentity;
  readonly link: RadioLink;
  read(register: number, count: number, priority: Priority): Promise<number[]>;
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
