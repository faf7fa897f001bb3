import {
  accountSchema,
  confirmEmail,
  deleteAccount,
  getAccount,
  login,
  preferencesSchema,
  register,
  resetPassword,
  updateAccount,
  type Account,
  type AccountPreferences,
  type SignedIn,
} from '@sunberth/core/api/accounts';
import { isApiError } from '@sunberth/core/api/errors';
import { createNanoEvents } from 'nanoevents';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { BaseServices } from '../baseServices';
import { createTurns } from '../turns';

const stateSchema = z.object({
  /** Outlasts a sign-in that expires, to tell whose data the phone holds. */
  account: accountSchema.optional(),
  /** What this phone last told the account, so that two phones do not keep overruling each other. */
  sent: preferencesSchema.optional(),
  /** The owner believes they are signed in. It is stored, since a background task can meet the end. */
  expectsSignIn: z.boolean().optional(),
  /** This phone has asked for the account's deletion, and has not heard the outcome. */
  deleting: z.boolean().optional(),
});
type AccountState = z.infer<typeof stateSchema>;

type Credentials = z.input<typeof login.body>;

/** Who is signed in, and what signing in, signing out and deleting do to the phone's data. */
export async function createAccountService(services: BaseServices) {
  const { platform, storage, cloud, preferences, language, devices, cloudDevices } = services;
  const record = storage.durable('account', { version: 1, schema: stateSchema });
  const stored = await record.load();
  const store = createStore<AccountState>(() => stored ?? {});
  const events = createNanoEvents<{ deleted: () => void }>();

  function keep(change: AccountState) {
    store.setState(change);
    return record.save(store.getState());
  }

  function phonePreferences(): AccountPreferences {
    const chosen = preferences.store.getState();
    return {
      locale: language.store.getState().language,
      followsSystemLanguage: chosen.language === 'system',
      theme: chosen.appearance,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
  }

  async function sendPreferences() {
    const body = phonePreferences();
    if (!cloud.store.getState().signedIn || shallow(body, store.getState().sent)) return;
    await keep({ account: await cloud.call(updateAccount, { body }), sent: body });
  }

  const inTurn = createTurns();
  /** One at a time, so that the last choice lands last. A failure waits for the next occasion. */
  const syncPreferences = () => void inTurn(sendPreferences).catch(() => {});

  /** Where the account just follows the system, a choice made on this phone stands. */
  function adoptPreferences({ locale, followsSystemLanguage, theme }: Account) {
    preferences.update({
      welcomed: true,
      ...(!followsSystemLanguage && { language: locale }),
      ...(theme !== 'system' && { appearance: theme }),
    });
  }

  async function enter({ account, ...tokens }: SignedIn) {
    if (store.getState().account?.id !== account.id) cloudDevices.clear();
    await keep({ account, sent: undefined });
    adoptPreferences(account);
    await cloud.signIn(tokens);
    await keep({ expectsSignIn: true });
  }

  async function signOut() {
    store.setState({}, true);
    const signedOut = cloud.signOut();
    cloudDevices.clear();
    await Promise.all([signedOut, record.remove()]);
  }

  /** The phone that asked erases all its data, and any other what came from the account. */
  async function finishDeletion() {
    const askedHere = store.getState().deleting;
    const signedOut = signOut();
    if (askedHere) {
      for (const { id } of devices.list()) devices.forget(id);
      preferences.reset();
    }
    events.emit('deleted');
    await signedOut;
  }

  async function askForDeletion(body: z.input<typeof deleteAccount.body>) {
    await keep({ deleting: true });
    await cloud.call(deleteAccount, { body }).then(finishDeletion, async (error: unknown) => {
      const finishedMeanwhile = !store.getState().deleting;
      if (finishedMeanwhile) return;
      if (isApiError(error, 'wrong_password', 'rate_limited')) await keep({ deleting: false });
      throw error;
    });
  }

  cloud.onAccountDeleted(() => void finishDeletion());
  preferences.store.subscribe(syncPreferences);
  cloud.store.subscribe(({ reachable }) => reachable && syncPreferences());
  platform.lifecycle.onForeground(syncPreferences);
  syncPreferences();

  return {
    store,
    events,
    signOut,
    markExpiryShown: () => keep({ expectsSignIn: false }),
    signIn: (body: Credentials) => cloud.call(login, { body }).then(enter),
    create: (credentials: Credentials) =>
      cloud
        .call(register, { body: { ...credentials, preferences: phonePreferences() } })
        .then(enter),
    resetPassword: (body: z.input<typeof resetPassword.body>) =>
      cloud.call(resetPassword, { body }).then(enter),
    confirmEmail: async (body: z.input<typeof confirmEmail.body>) =>
      keep({ account: await cloud.call(confirmEmail, { body }) }),
    /** The address can have been confirmed on another phone. */
    reload: async () => keep({ account: await cloud.call(getAccount, {}) }),
    rename: async (displayName: string) =>
      keep({ account: await cloud.call(updateAccount, { body: { displayName } }) }),
    delete: askForDeletion,
  };
}
