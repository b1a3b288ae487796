import { useMemo, useState, type ReactElement } from "react";

import { MapCard } from "@/components/map/MapCard";
import { Banner, ListRow } from "@/components/ui";
import { useClientActions } from "@/hooks/clients/use-client-actions";
import { useKnownPosition } from "@/hooks/location/use-known-position";
import { useFormatters } from "@/hooks/use-company-time";
import type { Client } from "@/types/entities";
import { hasPin } from "@/utils/client-search";
import { getDistanceM } from "@/utils/distance";

import { ClientMarker } from "./ClientMarker";
import { ContactButtons } from "./ContactButtons";
import { PinSheet } from "./PinSheet";

export function ClientLocationCard({ client }: { client: Client }): ReactElement {
  const { formatDistance } = useFormatters();
  const { setPin } = useClientActions();
  const position = useKnownPosition();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const focus = useMemo(() => [client].filter(hasPin), [client]);
  const [pinnedClient] = focus;
  const distanceText =
    position && pinnedClient && `${formatDistance(getDistanceM(position, pinnedClient))} from you`;
  return (
    <>
      <MapCard
        focus={focus}
        height={160}
        footer={
          <ListRow
            title={client.address || "No address"}
            subtitle={distanceText ?? undefined}
            action={<ContactButtons client={client} />}
          />
        }
      >
        {pinnedClient && <ClientMarker client={pinnedClient} isSelected />}
      </MapCard>
      {!pinnedClient && (
        <Banner
          tone="neutral"
          icon="map-marker-off-outline"
          message="Not on the map yet"
          action={{ label: "Set pin", onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <PinSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        pin={null}
        onSelect={(pin) => void setPin(client, pin)}
      />
    </>
  );
}
