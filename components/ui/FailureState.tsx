import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "./EmptyState";

interface FailureStateProps {
  /** What happened, in the user's words. */
  message: string;
  onRetry?: () => void;
  title?: string;
}

export function FailureState({
  message,
  onRetry,
  title = "Couldn't load this",
}: FailureStateProps): ReactElement {
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title={title}
        message={message}
        action={onRetry && { label: "Retry", onPress: onRetry }}
      />
    </View>
  );
}
