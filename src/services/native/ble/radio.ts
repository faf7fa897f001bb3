import type { Cancel, Clock } from '@sunberth/core/clock';
import { SCAN_SERVICE } from '@sunberth/core/link/gatt';
import type { Advert, Radio, RadioState } from '@sunberth/core/link/radio';
import { Platform } from 'react-native';
import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';
import { androidPermissions } from './androidPermissions';
import { createConnector } from './connector';
import { toRadioError } from './errors';
import { signalOf } from './link';

const STATES: Record<State, RadioState> = {
  [State.Unknown]: 'starting',
  [State.Resetting]: 'starting',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permission',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

/** Duplicates are what keep the signal strength up to date on iOS. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

const toAdvert = (device: Device): Advert => ({
  radioId: device.id,
  // `name` can be one that the system cached, and stock radios pad theirs with spaces.
  name: device.localName?.trim() || device.name?.trim() || undefined,
  rssi: signalOf(device),
});

export function createRadio(clock: Clock): Radio {
  let instance: BleManager | undefined;
  /** Making the manager opens the permission prompt on iOS, so it waits for its first use. */
  const manager = () => (instance ??= new BleManager());
  let cancelScan: Cancel | undefined;

  const onState: Radio['onState'] = (listener) => {
    let wantsPresent = true;
    // The library's own way to get the present state leaves a rejection unhandled.
    const subscription = manager().onStateChange((state) => {
      wantsPresent = false;
      listener(STATES[state]);
    });
    void manager()
      .state()
      .catch(() => State.Unknown)
      .then((state) => {
        if (wantsPresent) listener(STATES[state]);
      });
    return () => {
      wantsPresent = false;
      subscription.remove();
    };
  };

  /** iOS stays in the starting state for as long as its prompt is open. */
  const isAllowedOnIos = () =>
    new Promise<boolean>((resolve) => {
      const cancel = onState((state) => {
        if (state === 'starting') return;
        cancel();
        resolve(state !== 'permission');
      });
    });

  const scan: Radio['scan'] = (onAdvert, onError) => {
    // A second start would orphan the first scan, which then runs until the app is killed.
    cancelScan?.();
    const cancel = () => {
      if (cancelScan !== cancel) return;
      cancelScan = undefined;
      manager()
        .stopDeviceScan()
        .catch(() => {});
    };
    const fail = (error: unknown) => {
      if (cancelScan !== cancel) return;
      cancel();
      onError(toRadioError(error, 'scanThrottled'));
    };
    cancelScan = cancel;
    manager()
      .startDeviceScan([SCAN_SERVICE], SCAN_OPTIONS, (error, device) => {
        if (error) fail(error);
        else if (device) onAdvert(toAdvert(device));
      })
      .catch(fail);
    return cancel;
  };

  return {
    // Android never reports a missing permission as a state.
    ...(Platform.OS === 'android'
      ? androidPermissions(Platform.Version)
      : { hasPermission: isAllowedOnIos, requestPermission: isAllowedOnIos }),
    onState,
    scan,
    connect: createConnector(manager, clock),
  };
}
