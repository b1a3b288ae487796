import type { Position } from "@/adapters/location";
import type { Adapters, Unsubscribe } from "@/adapters/types";
import type { ServerClock } from "@/services/server-clock";
import { StoredCollection } from "@/services/storage/stored-collection";
import { selectPings } from "@/services/tracking/ping-rule";

/** `timestamp` is on the server's clock. */
export type StoredPing = Position & {
  attendanceId: string;
  battery: number | null;
  isSent: boolean;
};

function getPingKey({ attendanceId, timestamp }: StoredPing): string {
  return `${attendanceId}/${timestamp}`;
}

/**
 * One member's unsent pings, oldest first. The newest ping stays after its upload, because the
 * ping rule needs it and a headless run may start with empty memory.
 */
export class PingQueue {
  private readonly collection: StoredCollection<StoredPing>;

  constructor(
    private readonly adapters: Adapters,
    private readonly clock: ServerClock,
    memberPrefix: string,
  ) {
    this.collection = new StoredCollection(adapters, `${memberPrefix}pings/`, getPingKey);
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.collection.state.subscribe(listener);
  }

  getLastPing(): StoredPing | undefined {
    return [...this.collection.values.values()].at(-1);
  }

  listUnsent(): StoredPing[] {
    return [...this.collection.values.values()].filter((ping) => !ping.isSent);
  }

  /** Stores those of `samples` for which a ping is due. Resolves when they are in storage. */
  async append(attendanceId: string, samples: Position[]): Promise<void> {
    const battery = await this.adapters.battery.getPercentage().catch(() => null);
    await this.collection.change(() => {
      const lastPing = this.getLastPing();
      // A ping from the future means that the clock was set back. It must not suppress new pings.
      const isComparable =
        lastPing?.attendanceId === attendanceId && lastPing.timestamp <= this.clock.now();
      const positions = selectPings(isComparable ? lastPing : null, samples);
      return { put: positions.map((it) => ({ ...it, attendanceId, battery, isSent: false })) };
    });
  }

  markSent(pings: StoredPing[]): Promise<void> {
    const sentKeys = new Set(pings.map(getPingKey));
    return this.collection.change((values) => {
      const lastPing = this.getLastPing();
      const sentPings = [...values.values()].filter(
        (ping) => ping.isSent || sentKeys.has(getPingKey(ping)),
      );
      return {
        put: sentPings.filter((ping) => ping === lastPing).map((it) => ({ ...it, isSent: true })),
        remove: sentPings.filter((ping) => ping !== lastPing).map(getPingKey),
      };
    });
  }
}
