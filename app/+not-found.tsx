import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState, StackScreen } from "@/components/ui";

export default function NotFoundScreen(): ReactElement {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="map-marker-question-outline"
        title="This link leads nowhere"
        message="It may be out of date or mistyped."
        action={{ label: "Go to start", onPress: () => router.dismissTo("/") }}
      />
    </StackScreen>
  );
}
