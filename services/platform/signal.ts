export type Unsubscribe = () => void;

export interface Signal<Value = void> {
  listen: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
