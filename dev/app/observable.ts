import { useSyncExternalStore } from 'react';

export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** State that the stand-ins write outside React, and that the frame and the panel render. */
export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
