import type { Unsubscribe } from '../device/types';

/** A state outside React, in the shape that `useSyncExternalStore` reads. */
export class ObservableState<State> {
  private readonly listeners = new Set<() => void>();

  constructor(protected state: State) {}

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setState(state: State): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
