import { useReview } from "@/hooks/approvals/use-review";
import type { Client, Schemas } from "@/types/entities";
import { formatCount } from "@/utils/formatters";

type Decision = Schemas["ClientReview"]["status"];

function describeClients(clients: readonly Client[]): string {
  const [client] = clients;
  return client && clients.length === 1 ? client.name : formatCount(clients.length, "client");
}

/** Returns a function that queues a decision on one or many clients, and confirms it. */
export function useClientReview(): (clients: readonly Client[], status: Decision) => void {
  const review = useReview<Client>();
  return (clients, status) =>
    void review({
      entity: "clients",
      records: clients,
      title: "Client review",
      describeRecords: describeClients,
      buildPayload: (batch) => ({ clientIds: batch.map(({ id }) => id), status }),
      fields: { status, archived: status === "rejected" },
      successMessage: `${formatCount(clients.length, "client")} ${status}`,
    });
}
