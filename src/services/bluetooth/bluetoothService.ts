import type { Cancel } from '@sunberth/core/clock';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform';
import { createConnections } from './connections';
import { createRadioAccess } from './radioAccess';
import { createScanner, IDLE_SCAN } from './scanner';
import type { BluetoothEvents, BluetoothService } from './types';

export function createBluetoothService({
  radio,
  clock,
  lifecycle,
}: Pick<Platform, 'radio' | 'clock' | 'lifecycle'>): BluetoothService {
  const store: BluetoothService['store'] = createStore(() => ({ scan: IDLE_SCAN, links: {} }));
  const events = createNanoEvents<BluetoothEvents>();
  const holds = new Set<symbol>();
  const access = createRadioAccess(radio);
  const connections = createConnections({ radio, clock, access, events }, (links) =>
    store.setState({ links }),
  );
  const scanner = createScanner({
    radio,
    clock,
    access,
    requestPermission,
    onState: (scan) => store.setState({ scan }),
    onFound: connections.heardFrom,
  });

  /** A unit takes one phone at a time, so ours lets go in the background. */
  function settleLinks() {
    connections.setAwake(lifecycle.isForeground() || (connections.isAwake() && holds.size > 0));
  }

  function hold(): Cancel {
    const token = Symbol();
    holds.add(token);
    return () => {
      holds.delete(token);
      settleLinks();
    };
  }

  async function requestPermission() {
    if (await radio.hasPermission()) return;
    const release = hold();
    const granted = await radio.requestPermission().finally(release);
    if (granted) connections.retryNow();
  }

  function followLifecycle() {
    if (lifecycle.isForeground()) scanner.resume();
    else scanner.suspend();
    settleLinks();
  }

  access.onChange(connections.reset);
  lifecycle.onForeground(followLifecycle);
  followLifecycle();

  return {
    store,
    events,
    hold,
    startScan() {
      connections.makeWay();
      void scanner.start();
    },
    stopScan: () => scanner.stop(),
    connect(advert, signal) {
      // The owner may leave the app to look up the passkey.
      const release = hold();
      return connections.connect(advert, signal).finally(release);
    },
    keepConnected: connections.keep,
    retryNow: connections.retryNow,
  };
}
