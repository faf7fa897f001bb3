import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import type { Lifecycle, Network } from '../platform';

export function createNetwork(lifecycle: Lifecycle): Network {
  // Left on, NetInfo polls a Google server. Configuring drops listeners, so it comes first.
  configure({ reachabilityShouldRun: () => false });
  // iOS sends no changes to an app in the background.
  lifecycle.onForeground((foreground) => {
    if (foreground) void refresh();
  });

  return {
    onConnected(listener) {
      let connected = true;
      return addEventListener(({ isConnected }) => {
        if (connected === (isConnected ?? true)) return;
        connected = !connected;
        listener(connected);
      });
    },
  };
}
