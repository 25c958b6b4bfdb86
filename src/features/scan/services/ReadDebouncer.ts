const DEBOUNCE_INTERVAL_MS = 2000;

/** Reduces the camera's reports, one for each frame, to one for each time a label enters the view. */
export class ReadDebouncer {
  private readonly lastReadTimesMs = new Map<string, number>();

  /** Records the read. Returns false if `code` was also read within the interval before `nowMs`. */
  acceptRead(code: string, nowMs: number): boolean {
    const lastReadTimeMs = this.lastReadTimesMs.get(code) ?? -Infinity;
    this.lastReadTimesMs.set(code, nowMs);
    return nowMs - lastReadTimeMs >= DEBOUNCE_INTERVAL_MS;
  }

  reset(): void {
    this.lastReadTimesMs.clear();
  }
}
