import { useState, type ReactElement } from "react";

import { ApprovalList } from "@/components/approvals/ApprovalList";
import { ConfirmSheet } from "@/components/ui";
import { useClientReview } from "@/hooks/clients/use-client-review";
import { useNewClients } from "@/hooks/clients/use-new-clients";
import { describeError } from "@/services/api/error-messages";
import type { Client } from "@/types/entities";

import { NewClientCard } from "./NewClientCard";

export function NewClientApprovals(): ReactElement {
  const { clients, isLoading, error, refresh } = useNewClients();
  const reviewClients = useClientReview();
  const [clientsToReject, setClientsToReject] = useState<readonly Client[]>([]);
  const subject =
    clientsToReject.length === 1 ? clientsToReject[0]?.name : `${clientsToReject.length} clients`;

  function confirmRejection(): void {
    reviewClients(clientsToReject, "rejected");
    setClientsToReject([]);
  }

  return (
    <>
      <ApprovalList
        items={clients}
        renderCard={(client, controls) => <NewClientCard client={client} controls={controls} />}
        onApprove={(selected) => reviewClients(selected, "approved")}
        onReject={setClientsToReject}

        isLoading={isLoading}
        errorTitle="Couldn't load the new clients"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
        empty={{
          title: "No new clients to review",
          message: "Clients that your reps add in the field show up here.",
        }}
      />
      <ConfirmSheet
        isOpen={clientsToReject.length > 0}
        onClose={() => setClientsToReject([])}
        title={`Reject ${subject}?`}
        message="A rejected client is archived. Its visits and orders are kept, and you can restore it from Clients."
        confirmLabel="Reject and archive"
        isDestructive
        onConfirm={confirmRejection}
      />
    </>
  );
}
