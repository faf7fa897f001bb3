import { sleep, type Cancel, type Clock } from '@sunberth/core/clock';
import {
  RadioError,
  type Radio,
  type RadioFailure,
  type RadioLink,
} from '@sunberth/core/link/radio';
import {
  createPhoneStore,
  onChange,
  radioAvailability,
  radioState,
  type PhoneConditions,
  type PhoneStore,
} from './phoneConditions';

const ADVERT_INTERVAL_MS = 500;
const CONNECT_MS = 120;

/** A unit's radio, as the air shows it. */
export interface Transmitter {
  radioId: string;
  name: string;
  needsPairing: boolean;
  /** In dBm, or undefined while it does not advertise. */
  advertisedSignal(): number | undefined;
  /** Throws a `RadioError` if it cannot take the connection. */
  connect(): RadioLink;
}

interface RadioOptions {
  clock: Clock;
  transmitters: () => Iterable<Transmitter>;
  phone?: PhoneStore;
}

function whyUnusable(conditions: PhoneConditions): RadioFailure | undefined {
  const state = radioState(conditions);
  return state === 'on' ? undefined : state;
}

function whyNoScan(conditions: PhoneConditions): RadioFailure | undefined {
  if (!conditions.locationOn) return 'locationOff';
  return conditions.scanThrottled ? 'scanThrottled' : undefined;
}

/** The phone's Bluetooth, with simulated units in range. */
export function createSimulatedRadio(options: RadioOptions): Radio {
  const { clock, transmitters, phone = createPhoneStore() } = options;
  let endScan: Cancel | undefined;

  return {
    ...radioAvailability(phone),

    scan(onAdvert, onError) {
      endScan?.();
      const listen = () => {
        const failure = whyUnusable(phone.getState()) ?? whyNoScan(phone.getState());
        if (failure) return onError(new RadioError(failure));
        cancel = clock.after(ADVERT_INTERVAL_MS, listen);
        for (const transmitter of transmitters()) {
          const { radioId, name } = transmitter;
          const rssi = transmitter.advertisedSignal();
          if (rssi !== undefined) onAdvert({ radioId, name, rssi });
        }
      };
      let cancel = clock.after(0, listen);
      endScan = () => cancel();
      return endScan;
    },

    async connect(radioId, signal) {
      await sleep(clock, CONNECT_MS, signal);
      const failure = whyUnusable(phone.getState());
      if (failure) throw new RadioError(failure);
      const transmitter = [...transmitters()].find((nearby) => nearby.radioId === radioId);
      if (!transmitter || signal?.aborted) throw new RadioError('unreachable');

      const link = transmitter.connect();
      if (transmitter.needsPairing && !phone.getState().paired) {
        await link.close();
        throw new RadioError('notPaired');
      }
      link.onClosed(onChange(phone, radioState, () => void link.close()));
      return link;
    },
  };
}
