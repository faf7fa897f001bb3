import { isApiError } from '@sunberth/core/api/errors';
import {
  OUTBOX_PAGE,
  OUTBOX_WAIT_S,
  readOutbox,
  registerPushToken,
  type PushMessage,
} from '@sunberth/core/api/notifications';
import { SECOND, sleep, type Clock } from '@sunberth/core/clock';
import { z } from 'zod';
import type { Cryptography, KeyValueStorage, Lifecycle } from '../platform';
import { createStorageService } from '../storage/storageService';
import { createTurns } from '../turns';
import { createPresenter } from './presenter';
import type { BackgroundSchedule, NotificationTray, PushContext, PushService } from './pushService';

const FIRST_RETRY_MS = SECOND / 2;
const LONGEST_RETRY_MS = 30 * SECOND;

const registrationSchema = z.object({ token: z.string(), cursor: z.int() });
type Registration = z.infer<typeof registrationSchema>;

interface Dependencies extends PushContext {
  clock: Clock;
  storage: KeyValueStorage;
  lifecycle: Lifecycle;
  crypto: Pick<Cryptography, 'randomUuid'>;
  tray: NotificationTray;
  background: BackgroundSchedule;
}

/** Push without a vendor: the phone reads the server's outbox, and shows what it finds. */
export function createOutboxPush(dependencies: Dependencies): PushService {
  const { cloud, clock, storage, lifecycle, crypto, tray, background, language } = dependencies;
  const { present, nameChannels, ...presenter } = createPresenter(tray, language);
  let registration: Promise<Registration> | undefined;
  let wanted = false;
  let listening: AbortController | undefined;
  /** Covers a page that is read twice: after a failure half-way, or by a background wake. */
  const shown = new Set<string>();
  const inTurn = createTurns();
  const isSignedIn = () => cloud.store.getState().signedIn;

  // With a full disk, delivery goes on from the cursor in memory.
  const record = createStorageService(storage).durable('push', {
    version: 1,
    schema: registrationSchema,
  });

  async function restoreOrRegister(): Promise<Registration> {
    const stored = await record.load();
    if (stored) return stored;
    const fresh = { token: crypto.randomUuid(), cursor: 0 };
    await cloud.call(registerPushToken, { params: { token: fresh.token } });
    await record.save(fresh);
    return fresh;
  }

  const registered = () =>
    (registration ??= restoreOrRegister().catch((error: unknown) => {
      registration = undefined;
      throw error;
    }));

  function forget() {
    registration = undefined;
    shown.clear();
    return record.remove();
  }

  /** In turn, so that no reader passes a message which another may yet fail to show. */
  const showOnce = (message: PushMessage) =>
    inTurn(async () => {
      if (shown.has(message.id) || !isSignedIn()) return;
      await present(message);
      shown.add(message.id);
    });

  /** Shows one page, and resolves with whether another may follow. */
  async function readPage(waitS: number, signal?: AbortSignal): Promise<boolean> {
    const current = await registered();
    const request = { params: { token: current.token }, query: { cursor: current.cursor, waitS } };
    try {
      const { messages, cursor } = await cloud.call(readOutbox, { ...request, signal });
      for (const message of messages) await showOnce(message);
      if (!isSignedIn()) return false;
      if (cursor !== current.cursor) await record.save(Object.assign(current, { cursor }));
      return messages.length === OUTBOX_PAGE;
    } catch (error) {
      // The token ended with an earlier sign-in.
      if (isApiError(error, 'not_found')) await forget();
      throw error;
    }
  }

  async function listen(signal: AbortSignal) {
    let retryMs = FIRST_RETRY_MS;
    while (!signal.aborted) {
      try {
        await readPage(OUTBOX_WAIT_S, signal);
        retryMs = FIRST_RETRY_MS;
      } catch {
        await sleep(clock, retryMs, signal);
        retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
      }
    }
  }

  function listenWhileInFront() {
    listening?.abort();
    listening = wanted && lifecycle.isForeground() ? new AbortController() : undefined;
    if (listening) void listen(listening.signal);
  }

  lifecycle.onForeground(listenWhileInFront);
  cloud.store.subscribe((now, before) => {
    if (!before.signedIn || now.signedIn) return;
    wanted = false;
    listenWhileInFront();
    void Promise.allSettled([forget(), tray.clear(), background.setWanted(false)]);
  });

  return {
    ...presenter,
    async register() {
      wanted = true;
      listenWhileInFront();
      await Promise.allSettled([nameChannels(), background.setWanted(true)]);
      return (await registered()).token;
    },
    async collect() {
      while (isSignedIn() && (await readPage(0)));
    },
  };
}
