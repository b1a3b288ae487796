import type { Position } from "@/adapters/location";
import type { Adapters } from "@/adapters/types";
import type { Session } from "@/services/session/session";
import { stopLocationUpdates } from "@/services/tracking/location-updates";
import type { Workspace } from "@/services/workspace";
import { resolveWithin } from "@/utils/timeout";

/** The system allows a background task about 15 s in total. */
const UPLOAD_TIMEOUT_MS = 10_000;

/** The second flush sends the pings that were waiting for a check-in in the outbox. */
async function uploadPendingData({ sender, tracker }: Workspace): Promise<void> {
  await Promise.all([sender.flushNow(), tracker.uploader.flush()]);
  await tracker.uploader.flush();
}

/** Registers the handler of location updates, which also runs headless, with no React tree. */
export function defineLocationTask(adapters: Adapters, session: Session): void {
  const reportError = (error: unknown): void => adapters.crashReporter.reportError(error);

  async function handlePositions(positions: Position[]): Promise<void> {
    await session.restore();
    // Storage could not be read, which does not mean that the member is signed out.
    if (session.state.getState().status === "restoring") return;
    const { workspace } = session;
    if (!workspace) return stopLocationUpdates(adapters);
    await workspace.tracker.recordPositions(positions).catch(reportError);
    await workspace.tracker.reconcile();
    await resolveWithin(uploadPendingData(workspace), UPLOAD_TIMEOUT_MS);
  }

  adapters.location.defineBackgroundTask((positions) =>
    handlePositions(positions).catch(reportError),
  );
}
