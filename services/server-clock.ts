import { readJson, type StorageAdapters, writeJson } from "@/services/storage/json-storage";
import { CLOCK_KEY } from "@/services/storage/storage-keys";
import { MINUTE_MS } from "@/utils/company-time";

const OFFSET_TOLERANCE_MS = 2_000;

type ClockReading = { offsetMs: number; serverTimeMs: number };

/** The phone's clock, corrected by its offset to the server's. The offset survives a restart. */
export class ServerClock {
  private reading: ClockReading = { offsetMs: 0, serverTimeMs: 0 };
  private storedReading = this.reading;

  constructor(private readonly adapters: StorageAdapters) {}

  async load(): Promise<void> {
    this.storedReading = (await readJson<ClockReading>(this.adapters, CLOCK_KEY)) ?? this.reading;
    if (this.reading.serverTimeMs === 0) this.reading = this.storedReading;
  }

  /** Milliseconds since the epoch, and never earlier than the last response. */
  now(): number {
    return Math.max(Date.now() + this.reading.offsetMs, this.reading.serverTimeMs);
  }

  recordServerTime(serverTimeMs: number): void {
    this.reading = { offsetMs: serverTimeMs - Date.now(), serverTimeMs };
    const isStoredReadingCurrent =
      Math.abs(this.reading.offsetMs - this.storedReading.offsetMs) < OFFSET_TOLERANCE_MS &&
      Math.abs(serverTimeMs - this.storedReading.serverTimeMs) < MINUTE_MS;
    if (isStoredReadingCurrent) return;
    this.storedReading = this.reading;
    writeJson(this.adapters, CLOCK_KEY, this.reading).catch(
      this.adapters.crashReporter.reportError,
    );
  }
}
