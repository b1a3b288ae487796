import { DAY_END_TIME } from "@/constants/tracking";
import type { Workspace } from "@/services/workspace";
import { findOpenSession } from "@/utils/attendance";

export type TrackedSession = { attendanceId: string; startMs: number };

/** Returns the session during which location may be collected at `nowMs`, if there is one. */
export async function findTrackedSession(
  workspace: Workspace,
  nowMs: number,
): Promise<TrackedSession | null> {
  await workspace.records.load("attendance");
  const companyTime = workspace.getCompanyTime();
  const { records } = workspace.records.getSnapshot("attendance");
  const session = findOpenSession(records, companyTime.getDate(nowMs));
  if (!session || nowMs >= Date.parse(companyTime.toInstant(session.date, DAY_END_TIME))) {
    return null;
  }
  return { attendanceId: session.id, startMs: Date.parse(session.checkInAt) };
}
