import { isActive, type Episode } from '@sunberth/core/alarms/episode';
import { toAlarm } from '@sunberth/core/alarms/texts';
import { isWanted } from '@sunberth/core/alarms/wanted';
import {
  getAlarmStatus,
  listAlarms,
  setAlarmLevels,
  type ChosenLevels,
} from '@sunberth/core/api/alarms';
import { ApiError } from '@sunberth/core/api/errors';
import {
  defaultPref,
  listNotificationPrefs,
  sendTestAlert,
  setNotificationPref,
  type Notice,
  type NotificationPref,
  type PushMessage,
} from '@sunberth/core/api/notifications';
import { createNanoEvents } from 'nanoevents';
import { randomUUID } from 'node:crypto';
import type { Memory } from './memory';

/** Runs no rules: its alarms are those raised by hand. The fake push subscribes with `onPush`. */
export function mountAlarms({ serve, clock, devices }: Memory) {
  const events = createNanoEvents<{ push: (message: PushMessage) => void }>();
  const prefs = new Map<string, NotificationPref>();
  const levels = new Map<string, ChosenLevels>();
  /** Newest first. */
  const episodes: (Episode & { deviceId: string })[] = [];

  const ownedBy = (accountId: string) =>
    [...devices].flatMap(([id, device]) => (device.accountId === accountId ? id : []));
  const alarmsOf = (id: string, among = episodes) =>
    among.filter(({ deviceId }) => deviceId === id).map((episode) => toAlarm(id, episode));

  function push(notice: Notice) {
    const { deviceId } = notice;
    if (!isWanted(prefs.get(deviceId) ?? defaultPref(deviceId), notice)) return;
    const nickname = devices.get(deviceId)?.nickname ?? '';
    events.emit('push', { ...notice, id: randomUUID(), nickname });
  }

  function find(serial: string, code: number) {
    const [deviceId] = [...devices].find(([, device]) => device.serial === serial) ?? [];
    if (!deviceId) throw new Error(`${serial} is not bound.`);
    const open = episodes.find((e) => e.deviceId === deviceId && e.code === code && isActive(e));
    return { deviceId, open };
  }

  serve(listAlarms, ({ params, query }) => {
    const all = alarmsOf(params.id);
    const from = all.findIndex(({ id }) => id === query.before) + 1;
    return all.slice(from, from + query.limit);
  });

  serve(getAlarmStatus, ({ user }) =>
    ownedBy(user.accountId).map((deviceId) => ({
      deviceId,
      active: alarmsOf(deviceId, episodes.filter(isActive)),
      judgedAt: new Date(clock.now()).toISOString(),
      chosen: levels.get(deviceId) ?? null,
    })),
  );

  serve(setAlarmLevels, ({ params, body }) => {
    levels.set(params.id, body);
    return body;
  });

  serve(listNotificationPrefs, ({ user }) =>
    ownedBy(user.accountId).flatMap((id) => prefs.get(id) ?? []),
  );

  serve(setNotificationPref, ({ user, body: { pushToken, ...pref } }) => {
    if (!ownedBy(user.accountId).includes(pref.deviceId)) throw new ApiError('unknown_device');
    prefs.set(pref.deviceId, pref);
    return pref;
  });

  serve(sendTestAlert, ({ params }) => push({ kind: 'test', deviceId: params.id }));

  return {
    onPush: (listener: (message: PushMessage) => void) => events.on('push', listener),
    raiseFault: (serial: string, code: number, raisedAt = clock.now()) => {
      const { deviceId, open } = find(serial, code);
      if (open) return;
      episodes.unshift({ deviceId, code, raisedAt });
      push({ kind: 'raised', deviceId, alarm: toAlarm(deviceId, { code, raisedAt }) });
    },
    clearFault: (serial: string, code: number, clearedAt = clock.now()) => {
      Object.assign(find(serial, code).open ?? {}, { clearedAt });
    },
  };
}
