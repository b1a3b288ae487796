import type { ReactElement, ReactNode } from "react";

import { AppText, ListRow } from "@/components/ui";
import { CLIENT_TYPES } from "@/constants/clients";
import { useFormatters } from "@/hooks/use-company-time";
import type { Client } from "@/types/entities";
import { hasPin } from "@/utils/client-search";
import { getDistanceM, type Coordinates } from "@/utils/distance";

import { ClientChips } from "./ClientChips";

interface ClientRowProps {
  client: Client;
  /** Shows the distance from this position. */
  origin?: Coordinates | null;
  /** Replaces the address. */
  subtitle?: string;
  /** Replaces the icon of the client's type. */
  leading?: ReactNode;
  action?: ReactNode;
  onPress?: () => void;
}

export function ClientRow({ client, origin, subtitle, ...rowProps }: ClientRowProps): ReactElement {
  const { formatDistance } = useFormatters();
  const { label, icon, tone } = CLIENT_TYPES[client.type];
  return (
    <ListRow
      {...rowProps}
      title={client.name}
      subtitle={subtitle ?? (client.address || label)}
      icon={rowProps.leading ? undefined : icon}
      tone={tone}
      trailing={
        origin && (
          <AppText variant="caption" isNumeric>
            {hasPin(client) ? formatDistance(getDistanceM(origin, client)) : "No pin"}
          </AppText>
        )
      }
    >
      <ClientChips client={client} />
    </ListRow>
  );
}
