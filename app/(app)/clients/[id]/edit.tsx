import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClientForm } from "@/components/clients/ClientForm";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { canEditClient } from "@/utils/client-form";

export default function EditClientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useCurrentMember();
  const { record: client, ...readState } = useRecord("clients", id);
  if (!client)
    return <RecordPlaceholder title="Edit client" subject="this client" {...readState} />;
  if (!canEditClient(member, client)) return <Redirect href={`/clients/${id}`} />;
  return <ClientForm client={client} />;
}
