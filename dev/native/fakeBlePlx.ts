import { SECOND, sleep, type Clock } from '@sunberth/core/clock';
import { describeGatt, type FakeCharacteristic } from './fakeGatt';

const CALL_MS = 30;
const IDS_PER_LINK = 100;

type Failure = { errorCode: number; attErrorCode?: number; iosErrorCode?: number };
type Step = 'connect' | 'discover' | 'read' | 'mtu' | 'write' | 'rssi' | 'monitor';

interface Link {
  id: string;
  gatt: FakeCharacteristic[];
  firstId: number;
  connected: boolean;
  discovered: boolean;
  /** Rejects each call that is under way, by transaction id. */
  calls: Map<string, (failure: Failure) => void>;
  monitors: Map<FakeCharacteristic | undefined, string>;
}

const asJson = (failure: Failure) =>
  JSON.stringify({ attErrorCode: null, iosErrorCode: null, ...failure });
const refuse = (errorCode: number) => Promise.reject(new Error(asJson({ errorCode })));

/**
 * The native half of react-native-ble-plx 3.5.1, with each system's quirks as its source shows
 * them. `module` stands in for `NativeModules.BlePlx`, and a test steers it through `phone`.
 */
export function createFakeBlePlx(
  system: 'ios' | 'android',
  clock: Clock,
  emit: (event: string, payload: unknown) => void,
) {
  const onIos = system === 'ios';
  const links = new Map<string, Link>();
  const scanStarts: number[] = [];

  const phone = {
    state: onIos ? 'Unknown' : 'PoweredOn',
    clients: 0,
    locationOn: true,
    inRange: new Map<string, FakeCharacteristic[]>(),
    mtu: onIos ? 185 : 517,
    rssi: -60 as number | null,
    /** Steps that fail, or never answer. */
    trouble: {} as Partial<Record<Step, Failure | 'hangs'>>,
    scans: [] as unknown[],
    dials: [] as { id: string; options: unknown }[],
    writes: [] as { to: FakeCharacteristic; hex: string; withResponse: boolean }[],
    onWrite: undefined as ((to: FakeCharacteristic, bytes: Uint8Array) => void) | undefined,
    openLinks: () => [...links.keys()],
    setState(state: string) {
      phone.state = state;
      emit('StateChangeEvent', state);
    },
    advertise(device: object) {
      emit('ScanEvent', [null, { name: null, localName: null, rssi: null, ...device }]);
    },
    notify(id: string, from: FakeCharacteristic, bytes: Uint8Array | null) {
      const value = bytes && Buffer.from(bytes).toString('base64');
      emit('ReadEvent', [null, { value }, links.get(id)?.monitors.get(from)]);
    },
    drop(id: string, failure: Failure = { errorCode: 201 }) {
      const link = links.get(id);
      links.delete(id);
      // iOS tells a monitor twice: the cause, then "cancelled".
      for (const transaction of onIos ? (link?.monitors.values() ?? []) : []) {
        emit('ReadEvent', [asJson(failure), null, transaction]);
        link?.calls.get(transaction)?.({ errorCode: 2 });
      }
      link?.calls.forEach((fail) => fail(failure));
      // It never carries an error, and also follows a failed connect.
      clock.after(1, () => emit('DisconnectionEvent', [null, { id }]));
    },
  };

  const linkOf = (attribute: number) =>
    [...links.values()].find((it) => it.firstId === attribute - (attribute % IDS_PER_LINK));
  const characteristicOf = (attribute: number) => linkOf(attribute)?.gatt[attribute % IDS_PER_LINK];
  const describe = (link: Link) => describeGatt(link.id, link.gatt, link.firstId);

  /** Without `answer`, the call stays open until it is failed. */
  function call(step: Step, link: Link | undefined, name: string, answer?: (it: Link) => unknown) {
    if (!link) return refuse(205);
    const trouble = phone.trouble[step];
    return new Promise((resolve, reject) => {
      const fail = (failure: Failure) => {
        cancel();
        reject(new Error(asJson(failure)));
      };
      const cancel = clock.after(CALL_MS, () => {
        if (typeof trouble === 'object') fail(trouble);
        else if (answer && !trouble) resolve(answer(link));
      });
      link.calls.set(name, fail);
    });
  }

  const module = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},
    createClient: () => void (phone.clients += 1),
    async state() {
      const { state } = phone;
      await sleep(clock, CALL_MS);
      return state;
    },

    startDeviceScan(services: string[], options: object) {
      const recent = scanStarts.filter((at) => at > clock.now() - 30 * SECOND);
      const errorCode = !phone.locationOn ? 601 : !onIos && recent.length >= 5 ? 600 : undefined;
      // The call succeeds either way.
      if (errorCode) return void clock.after(1, () => emit('ScanEvent', [asJson({ errorCode })]));
      scanStarts.push(clock.now());
      phone.scans.push({ services, ...options });
    },
    stopDeviceScan: () => void phone.scans.pop(),

    connectToDevice(id: string, options: { timeout?: number } | undefined) {
      // Android dials one radio at a time, while the time-outs of those that wait run on.
      const mustWait = !onIos && [...links.values()].some((other) => !other.connected);
      const gatt = mustWait ? undefined : phone.inRange.get(id);
      const link: Link = {
        id,
        gatt: gatt ?? [],
        firstId: phone.dials.push({ id, options }) * IDS_PER_LINK,
        connected: false,
        discovered: false,
        calls: new Map(),
        monitors: new Map(),
      };
      links.set(id, link);
      const timeOut = () => phone.drop(id, { errorCode: onIos ? 3 : 2 });
      const cancel = options?.timeout ? clock.after(options.timeout, timeOut) : undefined;
      const accept = () => {
        link.connected = true;
        return { id, mtu: 23 };
      };
      return call('connect', link, 'connect', gatt && accept).finally(cancel);
    },
    async isDeviceConnected(id: string) {
      await sleep(clock, 1);
      return links.get(id)?.connected ?? false;
    },
    cancelDeviceConnection(id: string) {
      const link = links.get(id);
      if (!link) return refuse(onIos ? 2 : 205);
      phone.drop(id, { errorCode: link.connected ? 201 : 2 });
      return sleep(clock, 1).then(() => ({ id }));
    },
    cancelTransaction(transaction: string) {
      for (const link of links.values()) link.calls.get(transaction)?.({ errorCode: 2 });
    },

    discoverAllServicesAndCharacteristicsForDevice: (id: string, transaction: string) =>
      call('discover', links.get(id), transaction, (link) => {
        link.discovered = true;
        return { id };
      }),
    servicesForDevice(id: string) {
      const link = links.get(id);
      return link?.discovered ? Promise.resolve(describe(link).services) : refuse(303);
    },
    characteristicsForService(service: number) {
      const link = linkOf(service);
      if (!link) return refuse(302);
      return describe(link).characteristics.filter(({ serviceID }) => serviceID === service);
    },
    requestMTUForDevice: (id: string, _wanted: number, transaction: string) =>
      call('mtu', links.get(id), transaction, () => ({ id, mtu: phone.mtu })),
    readRSSIForDevice: (id: string, transaction: string) =>
      call('rssi', links.get(id), transaction, () => ({ id, rssi: phone.rssi })),

    readCharacteristic: (attribute: number, transaction: string) =>
      call('read', linkOf(attribute), transaction, () => ({ value: 'AQ==' })),
    writeCharacteristic(attribute: number, value: string, withResponse: boolean, name: string) {
      const to = characteristicOf(attribute);
      if (!to) return refuse(404);
      const bytes = Buffer.from(value, 'base64');
      phone.writes.push({ to, hex: bytes.toString('hex'), withResponse });
      phone.onWrite?.(to, new Uint8Array(bytes));
      return call('write', linkOf(attribute), name, () => ({ value }));
    },
    monitorCharacteristic(attribute: number, transaction: string) {
      linkOf(attribute)?.monitors.set(characteristicOf(attribute), transaction);
      return call('monitor', linkOf(attribute), transaction);
    },
  };

  return { module, phone };
}
