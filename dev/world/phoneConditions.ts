import type { Cancel } from '@sunberth/core/clock';
import type { Radio, RadioState } from '@sunberth/core/link/radio';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const phoneConditionsSchema = z.object({
  permission: z.boolean(),
  bluetoothOn: z.boolean(),
  /** Android before version 12 scans only with Location on. */
  locationOn: z.boolean(),
  /** Android refuses a sixth scan within 30 s. */
  scanThrottled: z.boolean(),
  /** Whether the owner completes the system's passkey dialog. */
  paired: z.boolean(),
  online: z.boolean(),
  foreground: z.boolean(),
});
export type PhoneConditions = z.infer<typeof phoneConditionsSchema>;
export type PhoneStore = StoreApi<PhoneConditions>;

export const createPhoneStore = (): PhoneStore =>
  createStore<PhoneConditions>(() => ({
    permission: true,
    bluetoothOn: true,
    locationOn: true,
    scanThrottled: false,
    paired: true,
    online: true,
    foreground: true,
  }));

export function onChange<S, T>(
  store: StoreApi<S>,
  select: (state: S) => T,
  listener: (value: T) => void,
): Cancel {
  return store.subscribe((state, before) => {
    if (select(state) !== select(before)) listener(select(state));
  });
}

export function radioState({ permission, bluetoothOn }: PhoneConditions) {
  if (!permission) return 'permission' satisfies RadioState;
  return bluetoothOn ? 'on' : 'off';
}

/** The part of a radio that the phone's conditions alone decide. */
export function radioAvailability(phone: PhoneStore): Omit<Radio, 'scan' | 'connect'> {
  const hasPermission = () => Promise.resolve(phone.getState().permission);
  return {
    hasPermission,
    requestPermission: hasPermission,
    onState(listener) {
      listener(radioState(phone.getState()));
      return onChange(phone, radioState, listener);
    },
  };
}
