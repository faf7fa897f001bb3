import { z } from 'zod';
import { capabilitySchema, deviceTypeSchema, sampleSchema } from '../device';
import { VALUE_KEYS, type Values } from '../values';
import { defineRoute } from './route';

export const deviceParams = z.object({ id: z.string() });

export const NICKNAME_MAX = 60;
export const nicknameSchema = z.string().trim().min(1).max(NICKNAME_MAX);

// Units, the server and phones are updated apart, so each leaves out the names that it lacks.
const knownValuesSchema: z.ZodType<Values> = z.object(
  Object.fromEntries(VALUE_KEYS.map((key) => [key, z.number().optional()])),
);
export const knownCapabilitiesSchema = z
  .array(z.string())
  .transform((names) =>
    [...new Set(names)].flatMap((name) =>
      capabilitySchema.options.filter((known) => known === name),
    ),
  )
  .pipe(z.array(capabilitySchema));

export const telemetrySchema = sampleSchema.omit({ at: true }).extend({
  deviceId: z.string(),
  values: knownValuesSchema,
  /** When it was measured. */
  ts: z.iso.datetime(),
  /** Its age by the server's clock, since a phone's clock can be wrong. */
  ageMs: z.number(),
  intervalS: z.number(),
  source: z.literal('cloud'),
});
export type Telemetry = z.infer<typeof telemetrySchema>;

/** A unit as one account owns it. Each binding has an id of its own. */
export const boundDeviceSchema = z.object({
  id: z.string(),
  serial: z.string(),
  model: z.string(),
  type: deviceTypeSchema,
  nickname: z.string(),
  firmwareVersion: z.string().nullable(),
  capabilities: knownCapabilitiesSchema,
  channelNames: z.array(z.string()),
  boundAt: z.iso.datetime(),
  lastSeenAt: z.iso.datetime().nullable(),
  telemetry: telemetrySchema.nullable(),
});
export type BoundDevice = z.infer<typeof boundDeviceSchema>;

export const listDevices = defineRoute({
  method: 'get',
  path: '/devices',
  summary: 'The devices bound to the account, each with its latest sample',
  access: 'user',
  response: z.array(boundDeviceSchema),
});

export const getTelemetry = defineRoute({
  method: 'get',
  path: '/devices/:id/telemetry',
  summary: 'The latest sample, or null before the first report',
  access: 'user',
  params: deviceParams,
  response: telemetrySchema.nullable(),
});

export const bindDevice = defineRoute({
  method: 'post',
  path: '/devices/bind',
  summary: 'Bind a unit to the account. Its owner can repeat this.',
  access: 'user',
  body: z.object({ serial: z.string().max(100), nickname: nicknameSchema }),
  response: boundDeviceSchema,
});

export const renameDevice = defineRoute({
  method: 'patch',
  path: '/devices/:id',
  summary: 'Rename a device',
  access: 'user',
  params: deviceParams,
  body: z.object({ nickname: nicknameSchema }),
  response: boundDeviceSchema,
});

export const unbindDevice = defineRoute({
  method: 'delete',
  path: '/devices/:id',
  summary: 'Unbind a device and delete its history and alarms',
  access: 'user',
  params: deviceParams,
});

export const INSTALLER_CODE_LENGTH = 12;

export const createInstallerCode = defineRoute({
  method: 'post',
  path: '/installer-codes',
  summary: 'Make a code with which an installer binds one unit into this account',
  access: 'user',
  response: z.object({ code: z.string(), expiresAt: z.iso.datetime() }),
});

export const withdrawInstallerCodes = defineRoute({
  method: 'delete',
  path: '/installer-codes',
  summary: 'Withdraw every installer code of this account',
  access: 'user',
});

export const bindForOwner = defineRoute({
  method: 'post',
  path: '/installer-codes/bind',
  summary: 'Use up an owner’s code to bind a unit into their account. It grants no access.',
  access: 'user',
  body: bindDevice.body.extend({ code: z.string().max(100) }),
});
