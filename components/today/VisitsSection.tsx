import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { NearbyClientSheet } from "@/components/clients/NearbyClientSheet";
import { ShortenRouteButton } from "@/components/route/ShortenRouteButton";
import {
  Button,
  ListRow,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  TextButton,
} from "@/components/ui";
import { CurrentVisitRow } from "@/components/visits/CurrentVisitRow";
import { StartVisitSheets } from "@/components/visits/StartVisitSheets";
import { VisitRow } from "@/components/visits/VisitRow";
import { spacing } from "@/constants/theme";
import { useToday } from "@/hooks/use-company-time";
import { useMyRoute } from "@/hooks/visits/use-my-route";
import { useStartVisit } from "@/hooks/visits/use-start-visit";

const MAX_ROW_COUNT = 5;

function openRoute(): void {
  router.push("/my-route");
}

/** A window on today's route that follows the current visit, so that it is always in reach. */
export function VisitsSection(): ReactElement | null {
  const { stops, currentStop, position, isLoading, error } = useMyRoute(useToday());
  const starter = useStartVisit();
  const [isChoosingClient, setIsChoosingClient] = useState(false);
  if (isLoading) return <SkeletonRows />;
  if (error) return null;

  const previousIndex = currentStop ? stops.indexOf(currentStop) - 1 : stops.length;
  const firstIndex = Math.max(0, Math.min(previousIndex, stops.length - MAX_ROW_COUNT));
  return (
    <>
      <SectionHeader
        title="Visits"
        action={stops.length > 0 ? { label: "Show on map", onPress: openRoute } : undefined}
      />
      <RowGroup>
        {stops.length === 0 && (
          <ListRow
            icon="map-marker-path"
            tone="neutral"
            title="No visits planned for today"
            subtitle="You can still visit any of your clients."
          />
        )}
        {stops
          .slice(firstIndex, firstIndex + MAX_ROW_COUNT)
          .map((stop) =>
            stop === currentStop ? (
              <CurrentVisitRow
                key={stop.visit.id}
                stop={stop}
                position={position}
                starter={starter}
              />
            ) : (
              <VisitRow key={stop.visit.id} stop={stop} position={position} />
            ),
          )}
        {stops.length > MAX_ROW_COUNT && (
          <TextButton
            label={`See all ${stops.length} visits`}
            onPress={openRoute}
            style={styles.link}
          />
        )}
      </RowGroup>
      <View style={styles.buttons}>
        <Button
          label="Unplanned visit"
          icon="plus"
          variant="secondary"
          size="compact"
          isLoading={starter.isStarting && currentStop?.visit.status !== "planned"}
          onPress={() => setIsChoosingClient(true)}
          style={styles.button}
        />
        <ShortenRouteButton stops={stops} start={position} size="compact" style={styles.button} />
      </View>
      <NearbyClientSheet
        isOpen={isChoosingClient}
        onClose={() => setIsChoosingClient(false)}
        title="Who are you visiting?"
        onSelect={({ id, name }) => void starter.start({ clientId: id, clientName: name })}
      />
      <StartVisitSheets starter={starter} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "stretch", alignItems: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
