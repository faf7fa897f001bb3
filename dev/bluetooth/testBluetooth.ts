import type { Cancel } from '@sunberth/core/clock';
import type { Radio } from '@sunberth/core/link/radio';
import { createBluetoothService } from '../../src/services/bluetooth/bluetoothService';
import { createOwnUnit } from '../units/ownUnit';
import { sampleUnit } from '../units/sampleDumps';
import type { SimulatedUnit } from '../units/simulatedUnit';
import { createVirtualClock } from '../virtualClock';
import { createNearbyRadio, type NearbyRadio } from '../world/nearbyRadio';
import { createPhoneStore, onChange, type PhoneConditions } from '../world/phoneConditions';
import { createSimulatedRadio } from '../world/simulatedRadio';

/** The real Bluetooth service on a virtual clock, near a control unit and a stock controller. */
export function createTestBluetooth(conditions: Partial<PhoneConditions> = {}) {
  const clock = createVirtualClock();
  const phone = createPhoneStore();
  phone.setState(conditions);

  const device = createOwnUnit({ clock, type: 'cu4', model: 'CU4', serial: 'CU4-TEST' });
  device.state.values = { socPct: 78 };
  const nearby = (name: string, rssi: number, unit: SimulatedUnit) =>
    createNearbyRadio({ clock, label: name, name, rssi, units: [unit] });
  const cu4 = nearby('SB-CU4-00A1', -48, device);
  const controller = nearby('BT-TH-00A1B2C3', -67, sampleUnit('controller'));
  const simulated = createSimulatedRadio({ clock, phone, transmitters: () => [controller, cu4] });

  /** What the service has asked of the radio. */
  const asked = {
    calls: [] as { name: keyof Radio; at: number }[],
    /** State listeners and scans that have not been cancelled. */
    open: new Set<{ name: keyof Radio }>(),
    signals: new Set<AbortSignal>(),
    times: (name: keyof Radio) => asked.calls.filter((it) => it.name === name).map(({ at }) => at),
  };
  function note<T>(name: keyof Radio, result: T): T {
    asked.calls.push({ name, at: clock.now() });
    return result;
  }
  function noteOpen(name: keyof Radio, cancel: Cancel): Cancel {
    const entry = { name };
    asked.open.add(entry);
    return note(name, () => asked.open.delete(entry) && cancel());
  }
  const radio: Radio = {
    hasPermission: () => note('hasPermission', simulated.hasPermission()),
    requestPermission: () => note('requestPermission', simulated.requestPermission()),
    onState: (listener) => noteOpen('onState', simulated.onState(listener)),
    scan: (onAdvert, onError) => noteOpen('scan', simulated.scan(onAdvert, onError)),
    connect(radioId, signal) {
      if (signal) asked.signals.add(signal);
      return note('connect', simulated.connect(radioId, signal));
    },
  };

  const bluetooth = createBluetoothService({
    radio,
    clock,
    lifecycle: {
      isForeground: () => phone.getState().foreground,
      onForeground: (listener) => onChange(phone, ({ foreground }) => foreground, listener),
    },
  });

  return {
    ...{ bluetooth, clock, phone, radio, asked, cu4, controller },
    scan: () => bluetooth.store.getState().scan,
    link: ({ radioId }: NearbyRadio) => bluetooth.store.getState().links[radioId],
    keep: (...radios: NearbyRadio[]) =>
      bluetooth.keepConnected(radios.map(({ radioId, name }) => ({ radioId, name, units: [] }))),
  };
}
