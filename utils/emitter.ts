export interface Emitter<Value> {
  emit(value: Value): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: (value: Value) => void): () => void;
  hasListeners(): boolean;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit(value) {
      // A listener that another one adds or removes during this call is not called.
      for (const listener of [...listeners]) {
        if (listeners.has(listener)) {
          listener(value);
        }
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    hasListeners: () => listeners.size > 0,
  };
}
