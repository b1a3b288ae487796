import type { Unsubscribe } from "@/adapters/types";
import type { DeviceStatus } from "@/services/device-status";
import type { Workspace } from "@/services/workspace";

const POLL_INTERVAL_MS = 30_000;

/** Decides when the workspace sends and downloads. Returns the function that stops it. */
export function scheduleSync(workspace: Workspace, deviceStatus: DeviceStatus): Unsubscribe {
  const { queue, downloader, events, teamCache } = workspace;
  const senders = [workspace.sender, workspace.uploadSender];
  const isActive = (): boolean =>
    deviceStatus.getState().isOnline && deviceStatus.getState().isForeground;

  function followDeviceStatus(): void {
    events.setEnabled(isActive());
    senders.forEach((sender) => void sender.flushNow());
    if (isActive()) void downloader.pull();
  }

  function refreshEverything(): void {
    void downloader.pull();
    void teamCache.queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  const pollTimer = setInterval(() => {
    const { isOnline, isForeground } = deviceStatus.getState();
    if (!isForeground) return;
    // While the system reports no connection, a download finds out whether that is true.
    if (!isOnline || events.state.getState().isConnected) void downloader.pull();
    else refreshEverything();
  }, POLL_INTERVAL_MS);

  const unsubscribes = [
    deviceStatus.subscribe(followDeviceStatus),
    queue.subscribe(() => senders.forEach((sender) => void sender.flush())),
    events.subscribe((event) => {
      if (event.type === "ready") refreshEverything();
      if (event.type === "changed") {
        void downloader.pull();
        void teamCache.invalidate(event.entities);
      }
    }),
  ];
  followDeviceStatus();

  return () => {
    clearInterval(pollTimer);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    events.setEnabled(false);
    senders.forEach((sender) => sender.stop());
    downloader.stop();
  };
}
