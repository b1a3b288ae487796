import type { Unsubscribe } from "@/adapters/types";

export interface ObservableValue<Value> {
  get(): Value;
  set(value: Value): void;
  /** Calls `listener` with the current value and on each change. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
  };
}
