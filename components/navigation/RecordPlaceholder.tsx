import type { ReactElement } from "react";

import { EmptyState, FailureState, SkeletonRows, StackScreen } from "@/components/ui";
import { goBack } from "@/hooks/navigation/go-back";
import { describeError, describeErrorCode } from "@/services/api/error-messages";
import { toErrorDetails } from "@/services/api/errors";

/** The server answers `validation_failed` to a link whose record id is missing or malformed. */
const MISSING_RECORD_CODES = ["not_found", "validation_failed"];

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
    if (!MISSING_RECORD_CODES.includes(toErrorDetails(error).code)) {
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
        message={describeErrorCode({ code: "not_found" })}
        action={{ label: "Go back", onPress: goBack }}
      />
    );
  }

  return <StackScreen title={title}>{renderContent()}</StackScreen>;
}
