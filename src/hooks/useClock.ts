import { SECOND } from '@sunberth/core/clock';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useWhileShown } from './useWhileShown';

/**
 * A coarse value that follows from the time, such as "4 min ago" or the start of today. It is
 * checked every second, and re-renders only when it changes.
 */
export function useClock<T extends string | number | boolean | undefined>(
  derive: (now: number) => T,
): T {
  const { clock } = useServices().platform;
  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancel = clock.after(SECOND, function tick() {
        cancel = clock.after(SECOND, tick);
        onTick();
      });
      return () => cancel();
    },
    [clock],
  );
  return useWhileShown(subscribe, () => derive(clock.now()));
}
