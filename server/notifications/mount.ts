import { ApiError } from '@sunberth/core/api/errors';
import {
  listNotificationPrefs,
  readOutbox,
  registerPushToken,
  sendTestAlert,
  setNotificationPref,
} from '@sunberth/core/api/notifications';
import { HOUR, SECOND } from '@sunberth/core/clock';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { findOwnedDevice } from '../devices/ownership';
import { longPoll } from '../http/longPoll';
import { countAttempt } from '../http/rateLimit';
import { notify } from './notify';
import { checkCursor, outboxTopic, pruneMessages, readMessages, saveToken } from './outbox';
import { readPrefs, savePref } from './prefs';

const TEST_ALERTS_PER_HOUR = 20;

export function mountNotifications(context: ServerContext): void {
  const { serve, db, clock, every } = context;

  serve(listNotificationPrefs, ({ user }) => readPrefs(db, user.accountId));

  serve(setNotificationPref, async ({ user, body: { pushToken, ...pref } }) => {
    const device = await findOwnedDevice(db, user.accountId, pref.deviceId);
    if (!device) throw new ApiError('unknown_device');
    if (pushToken) await saveToken(db, user, pushToken);
    await savePref(db, pref);
    return pref;
  });

  serve(sendTestAlert, async ({ user, device }) => {
    const key = `test alert ${user.accountId}`;
    await countAttempt(context, { key, max: TEST_ALERTS_PER_HOUR, perMs: HOUR });
    await transaction(db, (client) =>
      notify(context, client, [{ kind: 'test', deviceId: String(device.id) }]),
    );
  });

  serve(registerPushToken, ({ user, params }) => saveToken(db, user, params.token));

  serve(readOutbox, async ({ user, params, query, response }) => {
    let { cursor } = query;
    const page = await longPoll(context, {
      response,
      topic: outboxTopic(user.accountId),
      holdMs: query.waitS * SECOND,
      async read() {
        // Each time, since the phone can sign out while its poll is parked.
        cursor = await checkCursor(db, user, params.token, cursor);
        return readMessages(db, user.accountId, cursor);
      },
    });
    return page ?? { messages: [], cursor };
  });

  every(HOUR, 'pruning the outboxes', () => pruneMessages(db, clock.now()));
}
