import { dequal } from 'dequal/lite';
import { useRef } from 'react';
import { useStore, type StoreApi } from 'zustand';

/** A value worked out anew on each change of `store`, which re-renders only if it then differs. */
export function useDerived<State, T>(store: StoreApi<State>, derive: () => T): T {
  const last = useRef<{ value: T }>(null);
  return useStore(store, () => {
    const value = derive();
    if (!last.current || !dequal(last.current.value, value)) last.current = { value };
    return last.current.value;
  });
}
