import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/ui";

/** The disclosure that both app stores require before the system's permission prompt. */
export function LocationDisclosure(): ReactElement {
  return (
    <View>
      <ListRow
        icon="map-marker-path"
        title="While you're checked in"
        subtitle="Fieldround collects your location to record attendance and your route, even when the app is closed or not in use."
      />
      <ListRow
        icon="account-eye-outline"
        tone="info"
        title="Seen by your managers"
        subtitle="Your managers and company admins see your position, route and battery level."
      />
      <ListRow
        icon="shield-check-outline"
        tone="success"
        title="Not after you check out"
        subtitle="Sharing stops when you check out or sign out, and at the end of the day."
      />
    </View>
  );
}
