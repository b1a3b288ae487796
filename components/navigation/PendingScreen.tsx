import type { ReactElement } from "react";

import { FailureState, SkeletonRows, StackScreen } from "@/components/ui";
import { describeError } from "@/services/api/error-messages";

interface PendingScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** A stack screen whose record is still loading, or could not be loaded. */
export function PendingScreen({ title, error, onRetry }: PendingScreenProps): ReactElement {
  return (
    <StackScreen title={title}>
      {error ? (
        <FailureState message={describeError(error)} onRetry={onRetry} />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
    </StackScreen>
  );
}
