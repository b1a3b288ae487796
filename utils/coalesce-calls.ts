/**
 * Wraps `task` so that only one run is active. All calls made during a run share one further run,
 * so each returned promise settles after a run that started no earlier than its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    nextRun = null;
    activeRun = task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  }

  return () => {
    if (nextRun) return nextRun;
    if (!activeRun) return startRun();
    nextRun = activeRun.then(startRun, startRun);
    return nextRun;
  };
}
