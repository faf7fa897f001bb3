import { createNanoEvents } from 'nanoevents';
import { AppState, Platform } from 'react-native';
import type { Lifecycle } from '../platform';

const events = createNanoEvents<{ change: (foreground: boolean) => void }>();
let foreground = AppState.currentState === 'active';
let openDialogs = 0;

/** Catches up after a dialog that can end while the owner is in another app. */
export function readAppState() {
  const state = AppState.currentState;
  // iOS is "inactive" under a dialog or the control centre, and on its way in or out.
  if (state !== (foreground ? 'background' : 'active')) return;
  foreground = !foreground;
  events.emit('change', foreground);
}

AppState.addEventListener('change', (state) => {
  const underOurDialog = Platform.OS === 'android' && state === 'background' && openDialogs > 0;
  if (!underOurDialog) readAppState();
});

/** Android reports an app under a dialog as in the background, which would drop every link. */
export async function duringSystemDialog<T>(open: () => Promise<T>): Promise<T> {
  openDialogs += 1;
  try {
    return await open();
  } finally {
    openDialogs -= 1;
  }
}

export const lifecycle: Lifecycle = {
  isForeground: () => foreground,
  onForeground: (listener) => events.on('change', listener),
};
