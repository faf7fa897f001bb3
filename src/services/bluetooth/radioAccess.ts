import type { Cancel } from '@sunberth/core/clock';
import type { Radio, RadioState } from '@sunberth/core/link/radio';
import { createNanoEvents } from 'nanoevents';

/** Why the phone's Bluetooth cannot be used at all. */
type Obstacle = Exclude<RadioState, 'on' | 'starting'>;

export interface RadioAccess {
  /** Waits for the radio to start. Never asks for permission. */
  findObstacle(): Promise<Obstacle | undefined>;
  onChange(listener: () => void): Cancel;
}

/** Watches the radio from its first use on, and no sooner, because iOS prompts at that moment. */
export function createRadioAccess(radio: Radio): RadioAccess {
  const events = createNanoEvents<{ change: () => void }>();
  let state: Obstacle | 'on' | undefined;
  let started: Promise<void> | undefined;

  function watch(onStarted: () => void) {
    radio.onState((next) => {
      if (next === 'starting' || next === state) return;
      const isFirst = state === undefined;
      state = next;
      if (isFirst) onStarted();
      else events.emit('change');
    });
  }

  return {
    async findObstacle() {
      await (started ??= new Promise(watch));
      if (!(await radio.hasPermission())) return 'permission';
      return state === 'on' ? undefined : state;
    },
    onChange: (listener) => events.on('change', listener),
  };
}
