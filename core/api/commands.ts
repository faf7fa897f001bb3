import { z } from 'zod';
import { MAX_CHANNELS } from '../device';
import { deviceParams, telemetrySchema } from './devices';
import { defineRoute } from './route';

export const setSwitch = defineRoute({
  method: 'put',
  path: '/devices/:id/switches/:index',
  summary: 'Ask for a state on one channel, and wait for the unit to read it back',
  access: 'user',
  params: deviceParams.extend({ index: z.coerce.number<number>().int().min(0).lt(MAX_CHANNELS) }),
  body: z.object({
    /** Chosen by the phone, so that a repeated request runs once. */
    commandId: z.uuid(),
    on: z.boolean(),
    /** By the server's clock, so that a request held up on the road never runs late. */
    expiresAt: z.iso.datetime(),
  }),
  /** The read-back, which can differ from what was asked for. */
  response: telemetrySchema,
});
