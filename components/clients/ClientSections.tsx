import type { ReactElement } from "react";

import { ClientLastAudit } from "@/components/audits/ClientLastAudit";
import { ClientBalance } from "@/components/balances/ClientBalance";
import { ClientSupply } from "@/components/distributors/ClientSupply";
import { ClientLastOrder } from "@/components/orders/ClientLastOrder";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { Button } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useClientActions } from "@/hooks/clients/use-client-actions";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import type { Client } from "@/types/entities";

import { ClientDetailsSection } from "./ClientDetailsSection";
import { ClientLocationCard } from "./ClientLocationCard";
import { ClientStatusBanner } from "./ClientStatusBanner";
import { ClientTimeline } from "./ClientTimeline";

/** The body of the client detail screen, in display order. */
export function ClientSections({ client }: { client: Client }): ReactElement {
  const { role } = useCurrentMember();
  const { setArchived } = useClientActions();
  return (
    <>
      <UnsentChip id={client.id} />
      <ClientStatusBanner client={client} />
      <ClientLocationCard client={client} />
      <ClientSupply client={client} />
      <ClientLastOrder client={client} />
      <ClientBalance clientId={client.id} />
      <ClientLastAudit client={client} />
      <ClientDetailsSection client={client} />
      <ClientTimeline clientId={client.id} />
      {MANAGER_ROLES.includes(role) && (
        <Button
          label={client.archived ? "Restore client" : "Archive client"}
          icon={client.archived ? "archive-arrow-up-outline" : "archive-outline"}
          variant="secondary"
          onPress={() => void setArchived(client, !client.archived)}
        />
      )}
    </>
  );
}
