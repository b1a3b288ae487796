import type { Unsubscribe } from "@/adapters/types";
import { findTrackedSession } from "@/services/tracking/tracked-session";
import type { Workspace, WorkspaceEnvironment } from "@/services/workspace";
import { coalesceCalls } from "@/utils/coalesce-calls";
import { HOUR_MS } from "@/utils/company-time";

const REMINDER_ID = "check-out-reminder";
const REMINDER_DELAY_HOURS = 10;

/** Returns null without an open session, and when day end closes the session first. */
async function findReminderTime(workspace: Workspace, nowMs: number): Promise<number | null> {
  const session = await findTrackedSession(workspace, nowMs);
  if (!session) return null;
  const reminderMs = session.startMs + REMINDER_DELAY_HOURS * HOUR_MS;
  return (await findTrackedSession(workspace, reminderMs)) ? reminderMs : null;
}

/** Keeps one alert scheduled with the system while a session is open, so it needs no network. */
export function startCheckOutReminder(
  { adapters, clock }: WorkspaceEnvironment,
  workspace: Workspace,
): Unsubscribe {
  let scheduledMs: number | null | undefined;

  const updateReminder = coalesceCalls(async () => {
    const reminderMs = await findReminderTime(workspace, clock.now());
    if (reminderMs === scheduledMs) return;
    if (reminderMs === null) {
      await adapters.notifications.cancelAlerts([REMINDER_ID]);
    } else if (reminderMs > clock.now()) {
      const alert = {
        id: REMINDER_ID,
        title: "Still working?",
        body: `You checked in ${REMINDER_DELAY_HOURS} hours ago. Check out if your day is over.`,
        target: { route: workspace.getMember().role === "rep" ? "/today" : "/my-day" },
      };
      await adapters.notifications.scheduleAlert(alert, Date.now() + reminderMs - clock.now());
    }
    scheduledMs = reminderMs;
  });

  function handleChange(): void {
    updateReminder().catch(adapters.crashReporter.reportError);
  }

  handleChange();
  return workspace.records.subscribe("attendance", handleChange);
}
