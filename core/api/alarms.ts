import { z } from 'zod';
import { severitySchema, type Episode } from '../alarms/episode';
import { levelsSchema } from '../alarms/levels';
import { deviceParams } from './devices';
import { defineRoute } from './route';

export const alarmSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  code: z.int(),
  severity: severitySchema,
  /** In English. The app words an alarm itself, from its code and value. */
  message: z.string(),
  /** The reading that raised it, for the rules that watch one. */
  value: z.number().nullable(),
  raisedAt: z.iso.datetime(),
  clearedAt: z.iso.datetime().nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const toEpisode = ({ code, value, raisedAt, clearedAt }: Alarm): Episode => ({
  code,
  value: value ?? undefined,
  raisedAt: Date.parse(raisedAt),
  clearedAt: clearedAt === null ? undefined : Date.parse(clearedAt),
});

export const ALARM_PAGE = 100;

export const listAlarms = defineRoute({
  method: 'get',
  path: '/devices/:id/alarms',
  summary: 'One page of a device’s alarms, newest first',
  access: 'user',
  params: deviceParams,
  query: z.object({
    /** The id of the last alarm of the page before. */
    before: z
      .string()
      .regex(/^\d{1,14}-\d{1,3}$/)
      .optional(),
    limit: z.coerce.number<number>().int().min(1).max(1000).default(ALARM_PAGE),
  }),
  response: z.array(alarmSchema),
});

const chosenLevelsSchema = z.object({
  levels: levelsSchema,
  /** When the owner chose them, by the server's clock. */
  chosenAt: z.iso.datetime(),
});
export type ChosenLevels = z.infer<typeof chosenLevelsSchema>;

const alarmStatusSchema = z.object({
  deviceId: z.string(),
  active: z.array(alarmSchema),
  /** When the newest sample that the rules have seen was measured. */
  judgedAt: z.iso.datetime().nullable(),
  /** Null while the defaults apply. */
  chosen: chosenLevelsSchema.nullable(),
});
export type AlarmStatus = z.infer<typeof alarmStatusSchema>;

export const getAlarmStatus = defineRoute({
  method: 'get',
  path: '/alarm-status',
  summary: 'The active alarms and the battery levels of every bound device',
  access: 'user',
  response: z.array(alarmStatusSchema),
});

export const setAlarmLevels = defineRoute({
  method: 'put',
  path: '/devices/:id/alarm-levels',
  summary: 'Set the low and critical battery levels. The latest choice wins, and is the answer.',
  access: 'user',
  params: deviceParams,
  body: chosenLevelsSchema,
  response: chosenLevelsSchema,
});
