import type { Flag } from './Device';

export type SettableFlag = Flag & { set: (value: boolean) => void };

export function createFlag(initial: boolean): SettableFlag {
  const listeners = new Set<() => void>();
  let current = initial;

  return {
    get: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(value) {
      if (value !== current) {
        current = value;
        listeners.forEach((listener) => listener());
      }
    },
  };
}
