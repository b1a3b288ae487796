import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { openOrderForm } from "@/components/orders/open-order-form";
import { ClientSections } from "@/components/clients/ClientSections";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { Button, ButtonRow, IconButton, StackScreen } from "@/components/ui";
import { StartClientVisitButton } from "@/components/visits/StartClientVisitButton";
import { CLIENT_TYPES } from "@/constants/clients";
import { useRecord } from "@/hooks/records/use-record";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { canEditClient } from "@/utils/client-form";

export default function ClientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useCurrentMember();
  const { record: client, ...readState } = useRecord("clients", id);
  if (!client) return <RecordPlaceholder title="Client" subject="this client" {...readState} />;
  return (
    <StackScreen
      title={client.name}
      subtitle={CLIENT_TYPES[client.type].label}
      footer={
        !client.archived && (
          <ButtonRow>
            <Button
              label="New order"
              variant="secondary"
              onPress={() => openOrderForm({ clientId: client.id })}
            />
            <StartClientVisitButton client={client} />
          </ButtonRow>
        )
      }
      onRefresh={readState.refresh}
      actions={
        canEditClient(member, client) && (
          <IconButton
            icon="pencil-outline"
            label="Edit client"
            onPress={() => router.push(`/clients/${id}/edit`)}
          />
        )
      }
    >
      <ClientSections client={client} />
    </StackScreen>
  );
}
