import { createEmitter, type Emitter } from './emitter';

export interface ObservableValue<Value> extends Pick<Emitter<Value>, 'subscribe'> {
  get(): Value;
  /** Calls the listeners only when `value` differs from the current one. */
  set(value: Value): void;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value !== currentValue) {
        currentValue = value;
        changes.emit(value);
      }
    },
    subscribe: changes.subscribe,
  };
}
