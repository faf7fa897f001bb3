import type { NotificationPref } from '@sunberth/core/api/notifications';
import type { Queryable } from '../database/pool';

/** A row of `notification_prefs p` as a `NotificationPref`. */
const PREF = `json_build_object('deviceId', p.device_id::text, 'enabled', p.enabled,
  'alarmSeverityMin', p.severity_min, 'mutedTypes', p.muted_types, 'byMail', p.by_mail)`;

export async function readPrefs(db: Queryable, accountId: string): Promise<NotificationPref[]> {
  const { rows } = await db.query<{ pref: NotificationPref }>(
    `SELECT ${PREF} AS pref FROM notification_prefs p JOIN devices ON id = device_id
     WHERE account_id = $1 ORDER BY id`,
    [accountId],
  );
  return rows.map(({ pref }) => pref);
}

export async function savePref(db: Queryable, pref: NotificationPref): Promise<void> {
  await db.query(
    `INSERT INTO notification_prefs (device_id, enabled, severity_min, muted_types, by_mail)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (device_id)
     DO UPDATE SET enabled = $2, severity_min = $3, muted_types = $4, by_mail = $5`,
    [pref.deviceId, pref.enabled, pref.alarmSeverityMin, pref.mutedTypes, pref.byMail],
  );
}

interface Recipient {
  deviceId: string;
  accountId: string;
  nickname: string;
  pref: NotificationPref | null;
}

/** In the order of their accounts, so that every writer locks outboxes in the same order. */
export async function readRecipients(db: Queryable, deviceIds: string[]): Promise<Recipient[]> {
  const { rows } = await db.query<Recipient>(
    `SELECT id::text AS "deviceId", account_id AS "accountId", nickname,
       (SELECT ${PREF} FROM notification_prefs p WHERE device_id = id) AS pref
     FROM devices WHERE id = ANY($1) ORDER BY account_id`,
    [deviceIds],
  );
  return rows;
}
