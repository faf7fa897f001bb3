import { logout, refresh, type Tokens } from '@sunberth/core/api/accounts';
import { ApiError, isApiError } from '@sunberth/core/api/errors';
import type { Route, RouteRequest, RouteResponse } from '@sunberth/core/api/route';
import type { Cancel } from '@sunberth/core/clock';
import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform';
import { createTokenVault, type SignIn } from './tokenVault';
import { createTransport } from './transport';

export interface CloudState {
  /** Whether we hold tokens that the server has not refused. */
  signedIn: boolean;
  /** False with no network, or when the last request got no answer. */
  reachable: boolean;
}

export interface CloudClient {
  store: StoreApi<CloudState>;
  /** Rejects with an `ApiError`, whose code is `unreachable` when no answer came. */
  call<R extends Route>(
    route: R,
    request: RouteRequest<R> & { signal?: AbortSignal },
  ): Promise<RouteResponse<R>>;
  /** The server's time, estimated from its last answer and never ahead of it. */
  serverNow(): number;
  signIn(tokens: Tokens): Promise<void>;
  /** Works offline: the server is told as soon as it can be reached. */
  signOut(): Promise<void>;
  /** Comes just before the end of the sign-in, if that is its cause. */
  onAccountDeleted(listener: () => void): Cancel;
}

type CloudPlatform = Pick<
  Platform,
  'clock' | 'build' | 'vault' | 'network' | 'lifecycle' | 'crypto'
>;

/** Resolves once the keychain is read, without waiting for the network. */
export async function createCloudClient(platform: CloudPlatform): Promise<CloudClient> {
  const { clock, build, network, lifecycle, crypto } = platform;
  const vault = createTokenVault(platform.vault);
  const store = createStore<CloudState>(() => ({ signedIn: false, reachable: true }));
  const events = createNanoEvents<{ accountDeleted: () => void }>();
  const set = (key: keyof CloudState, value: boolean) => {
    if (store.getState()[key] !== value) store.setState({ [key]: value });
  };
  const { send, serverNow } = createTransport({
    clock,
    serverUrl: build.serverUrl,
    onReachable: (reachable) => set('reachable', reachable),
  });

  let current: SignIn | undefined;
  let everSignedIn = false;
  let renewal: { of: SignIn; done: Promise<void> } | undefined;

  function hold(signIn: SignIn | undefined) {
    current = signIn;
    if (signIn) everSignedIn = true;
    set('signedIn', signIn !== undefined);
  }

  async function renew(stale: SignIn) {
    // The stored token is the one that a restart would use, so no later one may be used before it.
    const stored = (await vault.read()).signIn;
    const { id, refreshToken } = stored?.id === stale.id ? stored : stale;
    const next = await send(refresh, { body: { refreshToken } }).then(
      (tokens) => ({ id, ...tokens }),
      (error: unknown) => {
        if (!isApiError(error, 'sign_in_ended', 'account_deleted')) throw error;
        if (error.code === 'account_deleted' && current?.id === id) events.emit('accountDeleted');
        return undefined;
      },
    );
    await vault.update(({ signIn }) => signIn?.id === id && { signIn: next });
    if (current?.id === id) hold(next);
  }

  async function callSignedIn<R extends Route>(route: R, request: object) {
    const used = current;
    if (!used) throw new ApiError('unauthorized');
    /** What arrives after a sign-out must not bring that account's data back. */
    const stillSignedIn = () => {
      if (current?.id !== used.id) throw new ApiError('sign_in_ended');
      return current;
    };
    const answer = await send(route, request, used.accessToken).catch(async (error: unknown) => {
      if (!isApiError(error, 'unauthorized')) throw error;
      if (stillSignedIn() === used) {
        if (renewal?.of !== used) {
          renewal = { of: used, done: renew(used).finally(() => (renewal = undefined)) };
        }
        await renewal.done;
      }
      return send(route, request, stillSignedIn().accessToken);
    });
    stillSignedIn();
    return answer;
  }

  async function revokeSignOuts() {
    for (const refreshToken of (await vault.read()).toRevoke) {
      await send(logout, { body: { refreshToken } });
      await vault.update(
        ({ toRevoke }) =>
          toRevoke.includes(refreshToken) && {
            toRevoke: toRevoke.filter((token) => token !== refreshToken),
          },
      );
    }
  }
  const tryRevoking = () => void revokeSignOuts().catch(() => {});

  async function resume() {
    const { signIn } = await vault.read();
    if (!everSignedIn) hold(signIn);
    tryRevoking();
  }

  await resume();
  // The keychain can refuse a read while the phone is locked.
  lifecycle.onForeground((foreground) => foreground && void resume());
  network.onConnected((connected) => {
    set('reachable', connected);
    if (connected) tryRevoking();
  });

  return {
    store,
    serverNow,
    onAccountDeleted: (listener) => events.on('accountDeleted', listener),
    call: (route, request) =>
      route.access === 'user' ? callSignedIn(route, request) : send(route, request),
    async signIn({ accessToken, refreshToken }) {
      const signIn = { id: crypto.randomUuid(), accessToken, refreshToken };
      await vault.update(() => ({ signIn }));
      hold(signIn);
    },
    async signOut() {
      const ended = current ? [current.refreshToken] : [];
      hold(undefined);
      await vault.update(({ toRevoke }) => ({
        signIn: undefined,
        toRevoke: [...toRevoke, ...ended],
      }));
      tryRevoking();
    },
  };
}
