import { NavigationContext } from '@react-navigation/native';
import type { Cancel } from '@sunberth/core/clock';
import { startTransition, use, useEffect, useReducer, useRef } from 'react';
import { listenWhileShown, type Screen } from '../navigation/listenWhileShown';

/**
 * A value that changes by itself. It rests while another screen covers this one, and then catches
 * up. Changes render as transitions, which React can cut into short tasks and interrupt for a tap.
 * With `useSyncExternalStore` a sample would redraw a whole dashboard in one.
 */
export function useWhileShown<T>(subscribe: (onChange: () => void) => Cancel, read: () => T): T {
  // A dialog is drawn outside the screens, and has none.
  const screen = use(NavigationContext) as Screen | undefined;
  const [, render] = useReducer((count: number) => count + 1, 0);
  const value = read();
  const isOutdated = useRef((): boolean => false);

  useEffect(() => {
    isOutdated.current = () => !Object.is(read(), value);
    if (isOutdated.current()) startTransition(render);
  });
  useEffect(() => {
    const listen = () => subscribe(() => isOutdated.current() && startTransition(render));
    const catchUp = () => isOutdated.current() && render();
    return screen ? listenWhileShown(screen, listen, catchUp) : listen();
  }, [screen, subscribe]);

  return value;
}
