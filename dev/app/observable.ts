import { useSyncExternalStore } from 'react';
import { createEmitter } from '@/utils/createEmitter';

export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** State that the stand-ins write outside React, and that the frame and the panel render. */
export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const { emit, subscribe } = createEmitter();

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      emit();
    },
    subscribe,
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
