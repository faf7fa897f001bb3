import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Cancel } from '@sunberth/core/clock';

export type Screen = NativeStackNavigationProp<ParamListBase>;

/** Listens only while the screen can be seen, and calls `catchUp` each time it is uncovered. */
export function listenWhileShown(
  screen: Screen,
  listen: () => Cancel,
  catchUp: () => void,
): Cancel {
  let cancel = screen.isFocused() ? listen() : undefined;
  function resume() {
    cancel ??= listen();
    catchUp();
  }
  function pause() {
    cancel?.();
    cancel = undefined;
  }

  const stops = [
    pause,
    screen.addListener('focus', resume),
    screen.addListener('blur', pause),
    // A swipe back uncovers the screen before it has the focus, and may be given up.
    screen.addListener('transitionStart', ({ data }) => {
      if (!data.closing) resume();
      else if (!screen.isFocused()) pause();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
