import type { Unsubscribe } from '../../src/shared/device/types';

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit = (value: Value): void => {
    // The copy lets a listener subscribe or unsubscribe during the call.
    [...this.listeners].forEach(listener => listener(value));
  };
}
