import type { ReactElement } from "react";

import { EmptyState, FailureState, SkeletonRows, StackScreen } from "@/components/ui";
import { goBack } from "@/hooks/navigation/go-back";
import { describeError } from "@/services/api/error-messages";
import { toErrorDetails } from "@/services/api/errors";

interface RecordPlaceholderProps {
  title: string;
  /** Completes the error title "Couldn't load …", such as "this order". */
  subject: string;
  error: unknown;
  refresh: () => unknown;
}

/** A stack screen whose record is still loading, or could not be loaded. */
export function RecordPlaceholder({
  title,
  subject,
  error,
  refresh,
}: RecordPlaceholderProps): ReactElement {
  function renderContent(): ReactElement {
    if (!error) return <SkeletonRows rowCount={3} />;
    if (toErrorDetails(error).code !== "not_found") {
      return (
        <FailureState
          title={`Couldn't load ${subject}`}
          message={describeError(error)}
          onRetry={refresh}
        />
      );
    }
    return (
      <EmptyState
        icon="file-hidden"
        tone="neutral"
        title="Not available"
        message={describeError(error)}
        action={{ label: "Go back", onPress: goBack }}
      />
    );
  }

  return <StackScreen title={title}>{renderContent()}</StackScreen>;
}
