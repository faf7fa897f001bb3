import { dequal } from 'dequal/lite';
import { useRef } from 'react';
import type { StoreApi } from 'zustand';
import { useWhileShown } from './useWhileShown';

/** A value worked out anew on each change of `store`, which re-renders only if it then differs. */
export function useDerived<State, T>(store: StoreApi<State>, derive: () => T): T {
  const last = useRef<{ value: T }>(null);
  return useWhileShown(store.subscribe, () => {
    const value = derive();
    if (!last.current || !dequal(last.current.value, value)) last.current = { value };
    return last.current.value;
  });
}
