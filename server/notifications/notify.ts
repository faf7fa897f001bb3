import { isWanted } from '@sunberth/core/alarms/wanted';
import { defaultPref, type Notice } from '@sunberth/core/api/notifications';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { writeAlarmMail } from './alarmMail';
import { appendMessages } from './outbox';
import { readRecipients } from './prefs';

export type NotifyContext = Pick<ServerContext, 'clock' | 'queueMail'>;

/**
 * Tells the owners who asked for it, by push and mail, if the caller's transaction commits. Call
 * it once and last in a transaction, since it holds their outboxes locked from then on.
 */
export async function notify(
  { clock, queueMail }: NotifyContext,
  db: Queryable,
  notices: Notice[],
): Promise<void> {
  if (notices.length === 0) return;
  const byDevice = new Map<string, Notice[]>(notices.map(({ deviceId }) => [deviceId, []]));
  for (const notice of notices) byDevice.get(notice.deviceId)?.push(notice);

  for (const recipient of await readRecipients(db, [...byDevice.keys()])) {
    const { deviceId, accountId, nickname } = recipient;
    const pref = recipient.pref ?? defaultPref(deviceId);
    const wanted = byDevice.get(deviceId)?.filter((notice) => isWanted(pref, notice));
    if (!wanted?.length) continue;

    await appendMessages(db, accountId, wanted, clock.now());
    if (pref.byMail) {
      await queueMail(db, {
        accountId,
        write: (_, reader) => writeAlarmMail(nickname, wanted, reader),
      });
    }
  }
}
