import type { Position } from "@/adapters/location";
import { CHECK_OUT_POSITION_TIMEOUT_MS } from "@/constants/tracking";
import { locatePhone } from "@/services/tracking/locate";
import type { Workspace, WorkspaceEnvironment } from "@/services/workspace";
import type { Attendance } from "@/types/entities";
import { calculateHours, findOpenSession } from "@/utils/attendance";
import { createSerialQueue } from "@/utils/serial-queue";
import { resolveWithin } from "@/utils/timeout";

const NOT_CHECKED_OUT = {
  status: "open",
  checkOutAt: null,
  checkOutLat: null,
  checkOutLng: null,
  checkOutReceivedAt: null,
  reportedCheckOutAt: null,
  hoursWorked: null,
  correctionNote: null,
} satisfies Partial<Attendance>;

/** Writes the member's check-ins and check-outs to the outbox. Repeating either has no effect. */
export class AttendanceRecorder {
  private readonly enqueueWrite = createSerialQueue();

  constructor(
    private readonly environment: WorkspaceEnvironment,
    private readonly workspace: Workspace,
  ) {}

  checkIn(position: Position): Promise<void> {
    return this.runExclusive(() => this.writeCheckIn(position));
  }

  /** Succeeds without a position when location is unavailable or slow. */
  checkOut(): Promise<void> {
    return this.runExclusive(async () => {
      const request = locatePhone(this.environment.adapters.location);
      const result = await resolveWithin(request, CHECK_OUT_POSITION_TIMEOUT_MS).catch(() => null);
      await this.writeCheckOut(result && "position" in result ? result.position : null);
    });
  }

  /** Runs `write` after earlier writes have settled, so that it sees their result. */
  private runExclusive(write: () => Promise<void>): Promise<void> {
    return this.enqueueWrite(() => this.workspace.records.load("attendance").then(write));
  }

  private readEntryContext(): { enteredAt: string; date: string; sessions: Attendance[] } {
    const enteredAt = this.workspace.outbox.getEntryTime();
    const date = this.workspace.getCompanyTime().getDate(enteredAt);
    const { records } = this.workspace.records.getSnapshot("attendance");
    return { enteredAt, date, sessions: records.filter((session) => session.date === date) };
  }

  private async writeCheckIn(position: Position): Promise<void> {
    const { adapters } = this.environment;
    const { memberId, outbox, tracker } = this.workspace;
    const { enteredAt, date, sessions } = this.readEntryContext();
    if (findOpenSession(sessions, date)) return;
    const payload = {
      id: adapters.createUuid(),
      checkInAt: enteredAt,
      checkInLat: position.lat,
      checkInLng: position.lng,
      checkInAccuracyM: position.accuracyM,
      checkInMocked: position.mocked,
    };
    const localFields = { memberId, date, enteredAt, receivedAt: enteredAt, history: [] };
    await outbox.create({
      entity: "attendance",
      label: { title: "Check-in" },
      enteredAt,
      payload,
      record: { ...payload, ...localFields, ...NOT_CHECKED_OUT },
      // Sent ahead of an earlier check-out, this check-in would be merged into that session.
      dependsOn: sessions.map((session) => session.id),
    });
    // The fix predates the session, so the first ping takes the time of the check-in.
    await tracker.pings
      .append(payload.id, [{ ...position, timestamp: Date.parse(enteredAt) }])
      .catch(adapters.crashReporter.reportError);
  }

  private async writeCheckOut(position: Position | null): Promise<void> {
    const { enteredAt, date, sessions } = this.readEntryContext();
    const session = findOpenSession(sessions, date);
    if (!session) return;
    // A clock that was set back must not end the session before its start.
    const checkOutMs = Math.max(Date.parse(enteredAt), Date.parse(session.checkInAt));
    const checkOutAt = new Date(checkOutMs).toISOString();
    await this.workspace.outbox.update({
      entity: "attendance",
      label: { title: "Check-out" },
      enteredAt,
      record: session,
      payload: {
        checkOutAt,
        ...(position && { checkOutLat: position.lat, checkOutLng: position.lng }),
      },
      derivedFields: {
        status: "closed",
        hoursWorked: calculateHours([{ ...session, checkOutAt }]),
      },
    });
  }
}
