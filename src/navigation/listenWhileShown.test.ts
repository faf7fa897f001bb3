import { createNanoEvents } from 'nanoevents';
import { expect, test, vi } from 'vitest';
import { listenWhileShown } from './listenWhileShown';

function watch(focused) {
  const events = createNanoEvents();
  const screen = { isFocused: () => focused, addListener: (name, run) => events.on(name, run) };
  const catchUp = vi.fn();
  let listeners = 0;
  const listen = () => {
    listeners++;
    return () => listeners--;
  };
  return {
    catchUp,
    stop: listenWhileShown(screen, listen, catchUp),
    listeners: () => listeners,
    slide: (closing) => events.emit('transitionStart', { data: { closing } }),
    focus(next) {
      focused = next;
      events.emit(next ? 'focus' : 'blur');
    },
  };
}

test('a covered screen hears nothing, and catches up when it is back in front', () => {
  const screen = watch(true);
  screen.focus(false);
  expect(screen.listeners()).toBe(0);
  screen.focus(true);
  expect(screen.catchUp).toHaveBeenCalled();
  screen.slide(false);
  expect(screen.listeners()).toBe(1);
  screen.stop();
  screen.focus(true);
  expect(screen.listeners()).toBe(0);
});

test('a swipe back shows old values on neither screen, and giving it up leaves no listener', () => {
  const [top, under] = [watch(true), watch(false)];
  top.slide(true);
  under.slide(false);
  expect([top.listeners(), under.listeners()]).toEqual([1, 1]);
  expect(under.catchUp).toHaveBeenCalled();

  top.slide(false);
  under.slide(true);
  expect([top.listeners(), under.listeners()]).toEqual([1, 0]);
});
