import type { ReactElement } from "react";

import { FailureState, SkeletonRows, StackScreen } from "@/components/ui";
import type { ReadState } from "@/hooks/records/use-records";
import { describeError } from "@/services/api/error-messages";

interface RecordPlaceholderProps extends ReadState {
  title: string;
}

/** A stack screen whose record is still loading, or could not be read. */
export function RecordPlaceholder({ title, error, refresh }: RecordPlaceholderProps): ReactElement {
  return (
    <StackScreen title={title}>
      {error ? <FailureState message={describeError(error)} onRetry={refresh} /> : <SkeletonRows />}
    </StackScreen>
  );
}
