import { MANAGER_ROLES } from "@/constants/roles";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { Client } from "@/types/entities";
import { getClientChanges, type ClientFields } from "@/utils/client-form";
import type { Coordinates } from "@/utils/distance";

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface ClientActions {
  createClient(id: string, fields: ClientFields): Promise<boolean>;
  updateClient(client: Client, fields: ClientFields): Promise<boolean>;
  setPin(client: Client, pin: Coordinates): Promise<boolean>;
  setArchived(client: Client, archived: boolean): Promise<boolean>;
}

function createLabel(title: string, { id, name }: Pick<Client, "id" | "name">): ItemLabel {
  return { title, detail: name, correctionRoute: `/clients/${id}/edit` };
}

export function useClientActions(): ClientActions {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const reportSave = useSaveFeedback();
  const isManager = MANAGER_ROLES.includes(member.role);

  function createClient(id: string, fields: ClientFields): Promise<boolean> {
    const payload = { ...fields, id };
    const enteredAt = outbox.getEntryTime();
    const record: Client = {
      ...payload,
      revision: 0,
      territoryId: isManager ? fields.territoryId : member.territoryId,
      archived: false,
      status: isManager ? "approved" : "pending",
      createdBy: member.id,
      enteredAt,
      summary: null,
    };
    const label = createLabel("New client", record);
    const write = outbox.create({ entity: "clients", label, enteredAt, payload, record });
    return reportSave(write, "Client added");
  }

  async function updateClient(client: Client, fields: ClientFields): Promise<boolean> {
    const payload = getClientChanges(client, fields);
    if (Object.keys(payload).length === 0) return true;
    const label = createLabel("Client details", { ...client, ...payload });
    return reportSave(
      outbox.update({ entity: "clients", label, record: client, payload, isCorrection: true }),
      "Client saved",
    );
  }

  function setPin(client: Client, { lat, lng }: Coordinates): Promise<boolean> {
    const label = { title: "Client pin", detail: client.name };
    return reportSave(
      outbox.update({ entity: "clients", label, record: client, payload: { lat, lng } }),
      "Pin saved",
    );
  }

  function setArchived(client: Client, archived: boolean): Promise<boolean> {
    const title = archived ? "Client archived" : "Client restored";
    const write = outbox.update({
      entity: "clients",
      label: { title, detail: client.name },
      record: client,
      payload: { archived },
      derivedFields: !archived && client.status === "rejected" ? { status: "approved" } : {},
    });
    return reportSave(write, title, () => void setArchived(client, !archived));
  }

  return { createClient, updateClient, setPin, setArchived };
}
