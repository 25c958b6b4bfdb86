import type { DeviceSignal, Unsubscribe } from '../../src/shared/device/types';
import { Emitter } from './Emitter';

export class FakeSignal implements DeviceSignal {
  private readonly changes = new Emitter<boolean>();

  constructor(private value = true) {}

  get = (): boolean => this.value;

  set = (value: boolean): void => {
    if (value !== this.value) {
      this.value = value;
      this.changes.emit(value);
    }
  };

  subscribe = (listener: (value: boolean) => void): Unsubscribe => {
    const unsubscribe = this.changes.subscribe(listener);
    listener(this.value);
    return unsubscribe;
  };
}
