import {
  defaultPref,
  listNotificationPrefs,
  notificationPrefSchema,
  setNotificationPref,
  type NotificationPref,
} from '@sunberth/core/api/notifications';
import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { BaseServices } from '../baseServices';
import { createTurns } from '../turns';

type Change = Partial<NotificationPref> & Pick<NotificationPref, 'deviceId'>;

export const prefIn = (prefs: NotificationPref[], cloudId: string) =>
  prefs.find(({ deviceId }) => deviceId === cloudId) ?? defaultPref(cloudId);

const withChange = (prefs: NotificationPref[], change: Change) => [
  ...prefs.filter(({ deviceId }) => deviceId !== change.deviceId),
  { ...prefIn(prefs, change.deviceId), ...change },
];

/**
 * The account's notification preferences. The server acts on them, so a change that does not reach
 * it is undone rather than shown as in force.
 */
export async function createNotificationPrefs({ storage, cloud }: BaseServices) {
  const schema = z.array(notificationPrefSchema);
  const record = storage.cached('notificationPrefs', { version: 1, schema });
  let confirmed = await record.load();
  const pending = new Set<Change>();
  /** `prefs` is undefined until the server has answered once. */
  const store = createStore(() => ({ prefs: confirmed }));
  const publish = () =>
    store.setState({ prefs: confirmed && [...pending].reduce(withChange, confirmed) });

  /** One request at a time, so that quick taps arrive in their order. */
  const inTurn = createTurns();
  const confirm = (ask: () => Promise<NotificationPref[]>) =>
    inTurn(async () => {
      const prefs = await ask();
      if (!dequal(prefs, confirmed)) void record.save(prefs);
      confirmed = prefs;
    });
  const list = () => cloud.call(listNotificationPrefs, {});

  return {
    store,
    load: () => confirm(list).then(publish),
    change: (change: Change) => {
      pending.add(change);
      publish();
      return confirm(async () => {
        // Read first, or this would undo what another phone has changed.
        const prefs = withChange(await list(), change);
        await cloud.call(setNotificationPref, { body: prefIn(prefs, change.deviceId) });
        return prefs;
      }).finally(() => {
        pending.delete(change);
        publish();
      });
    },
    clear: () => {
      confirmed = undefined;
      publish();
      void record.remove();
    },
  };
}
