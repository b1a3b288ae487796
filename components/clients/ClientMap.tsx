import { router } from "expo-router";
import { useContext, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppMap } from "@/components/map/AppMap";
import { ClusteredMarkers } from "@/components/map/ClusteredMarkers";
import { PositionMarker } from "@/components/map/PositionMarker";
import { Banner, IconButton, OptionSheet, RowGroup } from "@/components/ui";
import { BottomPaddingContext } from "@/components/ui/screen-context";
import { spacing } from "@/constants/theme";
import { useMapFocus } from "@/hooks/map/use-map-focus";
import type { Client } from "@/types/entities";
import { hasPin } from "@/utils/client-search";
import type { Coordinates } from "@/utils/distance";
import { formatCount } from "@/utils/formatters";

import { ClientMarker } from "./ClientMarker";
import { ClientRow } from "./ClientRow";

interface ClientMapProps {
  clients: readonly Client[];
  position: Coordinates | null;
  /** The map fits `clients` again when this changes. */
  searchKey: string;
}

export function ClientMap({ clients, position, searchKey }: ClientMapProps): ReactElement {
  const bottomPadding = useContext(BottomPaddingContext);
  // Clustering thousands of pins must not delay the keystroke that changed them.
  const shownClients = useDeferredValue(clients);
  const shownSearchKey = useDeferredValue(searchKey);
  const pins = useMemo(() => shownClients.filter(hasPin), [shownClients]);
  const { focus, refit } = useMapFocus(shownSearchKey, pins);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [sameSpotIds, setSameSpotIds] = useState<string[]>([]);
  const selectedClient = selectedId ? pins.find(({ id }) => id === selectedId) : undefined;
  const sameSpotClients = sameSpotIds.flatMap((id) => pins.find((pin) => pin.id === id) ?? []);
  const unpinnedCount = shownClients.length - pins.length;

  return (
    <View style={styles.fill}>
      <AppMap
        focus={focus}
        padding={{ bottom: bottomPadding + 72 }}
        onPress={() => setSelectedId(null)}
        style={styles.fill}
      >
        {position && <PositionMarker position={position} />}
        <ClusteredMarkers
          pins={pins}
          pinNoun="clients"
          renderPin={(client) => (
            <ClientMarker
              client={client}
              isSelected={client.id === selectedId}
              onPress={setSelectedId}
            />
          )}
          onSameSpotPress={setSameSpotIds}
        />
      </AppMap>
      <View style={[styles.overlay, { bottom: bottomPadding }]}>
        <IconButton
          icon="fit-to-screen-outline"
          variant="floating"
          label="Show all clients"
          onPress={refit}
          style={styles.fitButton}
        />
        {selectedClient && (
          <RowGroup>
            <ClientRow
              client={selectedClient}
              origin={position}
              onPress={() => router.push(`/clients/${selectedClient.id}`)}
            />
          </RowGroup>
        )}
        {!selectedClient && unpinnedCount > 0 && (
          <Banner
            tone="neutral"
            icon="map-marker-off-outline"
            message={`Not shown: ${formatCount(unpinnedCount, "client")} with no pin`}
          />
        )}
      </View>
      <OptionSheet
        isOpen={sameSpotClients.length > 0}
        onClose={() => setSameSpotIds([])}
        title="Clients here"
        options={sameSpotClients.map(({ id, name, address }) => ({
          value: id,
          label: name,
          description: address,
        }))}
        value={selectedId}
        onSelect={setSelectedId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    pointerEvents: "box-none",
  },
  fitButton: { alignSelf: "flex-end" },
});
