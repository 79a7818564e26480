import type { Unsubscribe } from '@/domain/common/types';

/** Holds an immutable value in the shape that React's useSyncExternalStore reads. */
export class Observable<Value> {
  private readonly listeners = new Set<() => void>();
  private value: Value;

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  readonly getValue = (): Value => this.value;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach((listener) => listener());
  }
}
