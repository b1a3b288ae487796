import type { ReactElement } from "react";

import type { ReadState } from "@/hooks/records/use-records";

import { PendingScreen } from "./PendingScreen";

interface RecordPlaceholderProps extends ReadState {
  title: string;
}

/** A PendingScreen for the read state that `useRecord` returns. */
export function RecordPlaceholder({ title, error, refresh }: RecordPlaceholderProps): ReactElement {
  return <PendingScreen title={title} error={error} onRetry={refresh} />;
}
