import { memo, type ReactElement } from "react";

import { RoundMarker } from "@/components/map/RoundMarker";
import { CLIENT_TYPES } from "@/constants/clients";
import type { PinnedClient } from "@/utils/client-search";

interface ClientMarkerProps {
  client: PinnedClient;
  isSelected?: boolean;
  onPress?: (clientId: string) => void;
}

export const ClientMarker = memo(function ClientMarker({
  client,
  isSelected,
  onPress,
}: ClientMarkerProps): ReactElement {
  return (
    <RoundMarker
      lat={client.lat}
      lng={client.lng}
      icon={CLIENT_TYPES[client.type].icon}
      color={client.archived ? "pinOld" : "accentFill"}
      isSelected={isSelected}
      label={client.name}
      onPress={onPress && (() => onPress(client.id))}
    />
  );
});
