import type { Position } from "@/adapters/location";
import type { Session } from "@/services/session/session";
import { stopLocationUpdates } from "@/services/tracking/location-updates";
import type { Workspace, WorkspaceEnvironment } from "@/services/workspace";
import { resolveWithin } from "@/utils/timeout";

/** The system allows a background task about 15 s in total. */
const UPLOAD_TIMEOUT_MS = 10_000;

/** Ends every backoff, whose timer pauses in the background. */
async function uploadPendingData({ sender, uploadSender, tracker }: Workspace): Promise<void> {
  await Promise.all([
    // Records wait for their photos, and pings for their check-in.
    uploadSender.flushNow().then(sender.flush),
    sender.flushNow().then(tracker.uploader.flush),
    tracker.uploader.flush(),
  ]);
}

/** Registers the handler of location updates, which also runs headless, with no React tree. */
export function defineLocationTask(environment: WorkspaceEnvironment, session: Session): void {
  const { adapters, deviceStatus } = environment;
  const { reportError } = adapters.crashReporter;

  async function handlePositions(positions: Position[]): Promise<void> {
    await session.restore();
    // Storage could not be read, which does not mean that the member is signed out.
    if (session.state.getState().status === "restoring") return;
    const { workspace } = session;
    if (!workspace) return stopLocationUpdates(adapters);
    await workspace.tracker.recordPositions(positions).catch(reportError);
    // In the foreground, timers handle retries. iOS delivers a sample every second there, and
    // flushing on each would use up the outbox's attempts.
    if (deviceStatus.getState().isForeground) return;
    await workspace.tracker.reconcile();
    const requests = [uploadPendingData(workspace), workspace.inbox.fetchInBackground()];
    await resolveWithin(Promise.all(requests), UPLOAD_TIMEOUT_MS);
  }

  adapters.location.defineBackgroundTask((positions) =>
    handlePositions(positions).catch(reportError),
  );
}
