import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow, RowGroup, SectionHeader } from "@/components/ui";

export function OptionalSteps(): ReactElement {
  return (
    <>
      <SectionHeader title="Optional" />
      <RowGroup>
        <ListRow
          icon="map-outline"
          tone="info"
          title="Territories"
          subtitle="Give each rep their own clients"
          onPress={() => router.push("/territories")}
        />
        <ListRow
          icon="speedometer"
          tone="info"
          title="Mileage rates"
          subtitle="What you pay per kilometre"
          onPress={() => router.push("/settings/mileage")}
        />
        <ListRow
          icon="clipboard-list-outline"
          tone="info"
          title="Audit templates"
          subtitle="What reps check on the shelf"
          onPress={() => router.push("/audit-templates")}
        />
      </RowGroup>
    </>
  );
}
