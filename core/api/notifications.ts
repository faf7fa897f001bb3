import { z } from 'zod';
import { alarmTypeSchema } from '../alarms/catalogue';
import { severitySchema } from '../alarms/episode';
import { alarmSchema } from './alarms';
import { deviceParams } from './devices';
import { defineRoute } from './route';

/** Made up by the phone. It is no secret: only the sign-in that registered it can use it. */
const pushTokenSchema = z.string().regex(/^[\w-]{1,200}$/);
const tokenParams = z.object({ token: pushTokenSchema });

export const notificationPrefSchema = z.object({
  deviceId: z.string(),
  enabled: z.boolean(),
  alarmSeverityMin: severitySchema,
  mutedTypes: z.array(alarmTypeSchema).max(alarmTypeSchema.options.length).default([]),
  byMail: z.boolean().default(true),
});
export type NotificationPref = z.infer<typeof notificationPrefSchema>;

/** Nothing is sent until the owner asks for it. */
export const defaultPref = (deviceId: string): NotificationPref =>
  notificationPrefSchema.parse({ deviceId, enabled: false, alarmSeverityMin: 'warning' });

export const listNotificationPrefs = defineRoute({
  method: 'get',
  path: '/notification-prefs',
  summary: 'The saved preferences. A device without one sends nothing.',
  access: 'user',
  response: z.array(notificationPrefSchema),
});

export const setNotificationPref = defineRoute({
  method: 'put',
  path: '/notification-prefs',
  summary: 'Replace one device’s preference, for every phone of the account',
  access: 'user',
  body: notificationPrefSchema.extend({ pushToken: pushTokenSchema.optional() }),
  response: notificationPrefSchema,
});

export const sendTestAlert = defineRoute({
  method: 'post',
  path: '/devices/:id/test-alert',
  summary: 'Send a test to every registered phone and, where alarms are mailed, by mail',
  access: 'user',
  params: deviceParams,
});

export const registerPushToken = defineRoute({
  method: 'put',
  path: '/push-tokens/:token',
  summary: 'Register this phone for messages from now until it signs out. Safe to repeat.',
  access: 'user',
  params: tokenParams,
});

const noticeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['raised', 'cleared']), deviceId: z.string(), alarm: alarmSchema }),
  z.object({ kind: z.literal('test'), deviceId: z.string() }),
]);
/** Something to tell a device's owner. */
export type Notice = z.infer<typeof noticeSchema>;

const pushMessageSchema = noticeSchema.and(z.object({ id: z.string(), nickname: z.string() }));
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const OUTBOX_PAGE = 100;
/** Under the app's 10 s time-out. */
export const OUTBOX_WAIT_S = 8;

export const readOutbox = defineRoute({
  method: 'get',
  path: '/push-tokens/:token/messages',
  summary: 'The messages after a cursor, oldest first. With none, waits up to `waitS` for one.',
  access: 'user',
  params: tokenParams,
  query: z.object({
    /** From the answer before. Without one, reading starts where the token was registered. */
    cursor: z.coerce.number<number>().int().min(0).default(0),
    waitS: z.coerce.number<number>().min(0).max(OUTBOX_WAIT_S).default(0),
  }),
  response: z.object({ messages: z.array(pushMessageSchema), cursor: z.int() }),
});
