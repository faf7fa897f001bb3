import { z } from 'zod';
import { MAX_CHANNELS } from '../device';
import { deviceParams, telemetrySchema } from './devices';
import { receiptSchema, reportSchema } from './reports';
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

const MAX_WAIT_S = 55;

export const pollCommands = defineRoute({
  method: 'get',
  path: '/unit/commands',
  summary: 'Wait for switch commands',
  access: 'unit',
  query: z.object({
    /**
     * From the last answer. A unit that has just started has none, and is given one at once with
     * no commands, since it cannot know which it has run.
     */
    cursor: z.coerce.number<number>().int().min(0).optional(),
    waitS: z.coerce.number<number>().int().min(0).max(MAX_WAIT_S).default(25),
  }),
  response: z.object({
    cursor: z.int(),
    /** In the order in which to run them. */
    commands: z.array(
      z.object({
        commandId: z.uuid(),
        index: z.int(),
        on: z.boolean(),
        /** Counted from when the unit sent this poll, so it holds whatever the clocks say. */
        runWithinMs: z.int(),
      }),
    ),
  }),
});

export const postReadBack = defineRoute({
  method: 'post',
  path: '/unit/commands/:commandId/read-back',
  summary: 'Answer a command with one sample, measured after it ran',
  access: 'unit',
  params: z.object({ commandId: z.uuid() }),
  body: reportSchema.omit({ description: true }).extend({
    samples: z.tuple([reportSchema.shape.samples.element.required({ switches: true })]),
  }),
  response: receiptSchema,
});
