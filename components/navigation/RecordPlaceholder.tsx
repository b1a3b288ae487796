import type { ReactElement } from "react";

import { FailureState, SkeletonRows, StackScreen } from "@/components/ui";
import { describeError } from "@/services/api/error-messages";

interface RecordPlaceholderProps {
  title: string;
  error: unknown;
  refresh: () => unknown;
}

/** A stack screen whose record is still loading, or could not be loaded. */
export function RecordPlaceholder({ title, error, refresh }: RecordPlaceholderProps): ReactElement {
  return (
    <StackScreen title={title}>
      {error ? (
        <FailureState message={describeError(error)} onRetry={refresh} />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
    </StackScreen>
  );
}
