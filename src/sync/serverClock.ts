import type { KeyValueStorage } from '@/device/types';

/** Smaller differences are network latency, and are not worth a storage write. */
const OFFSET_TOLERANCE_MS = 2000;

/** The phone's clock, corrected by its last known difference from the server's. */
export class ServerClock {
  private readonly storage: KeyValueStorage;
  private readonly storageKey: string;
  private readonly getDeviceTime: () => number;
  private offsetMs = 0;

  constructor(storage: KeyValueStorage, storageKey: string, getDeviceTime: () => number) {
    this.storage = storage;
    this.storageKey = storageKey;
    this.getDeviceTime = getDeviceTime;
  }

  async load(): Promise<void> {
    this.offsetMs = Number(await this.storage.getItem(this.storageKey));
  }

  async observeServerTime(serverTime: string): Promise<void> {
    const offsetMs = Date.parse(serverTime) - this.getDeviceTime();
    if (Math.abs(offsetMs - this.offsetMs) < OFFSET_TOLERANCE_MS) return;
    this.offsetMs = offsetMs;
    await this.storage.setItem(this.storageKey, String(offsetMs));
  }

  /** Returns the corrected time, or 1 ms past `earlierTimestamp` if that is later. */
  getTimestamp(earlierTimestamp?: string): string {
    const earliestTime = earlierTimestamp ? Date.parse(earlierTimestamp) + 1 : 0;
    return new Date(Math.max(this.getDeviceTime() + this.offsetMs, earliestTime)).toISOString();
  }
}
