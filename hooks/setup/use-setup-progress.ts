import { useRecords, type ReadState } from "@/hooks/records/use-records";

export type SetupStep = "clients" | "products" | "team";

interface SetupProgress extends ReadState {
  /** What each step has produced. A step is done when its count is above zero. */
  counts: Record<SetupStep, number>;
  doneCount: number;
  stepCount: number;
  /** False while the counts are unknown. */
  hasOpenSteps: boolean;
}

/** The first-run checklist, derived from an admin's store. */
export function useSetupProgress(): SetupProgress {
  const clients = useRecords("clients");
  const products = useRecords("products");
  const members = useRecords("members");
  const invitations = useRecords("invitations");
  const reads = [clients, products, members, invitations];
  const isLoading = reads.some((read) => read.isLoading);
  const error = reads.find((read) => read.error)?.error ?? null;
  const counts = {
    clients: clients.records.length,
    products: products.records.length,
    team: Math.max(members.records.length - 1, 0) + invitations.records.length,
  };
  const stepCount = Object.keys(counts).length;
  const doneCount = Object.values(counts).filter((count) => count > 0).length;
  return {
    counts,
    doneCount,
    stepCount,
    hasOpenSteps: !isLoading && !error && doneCount < stepCount,
    isLoading,
    error,
    refresh: () => Promise.all(reads.map((read) => read.refresh())),
  };
}
