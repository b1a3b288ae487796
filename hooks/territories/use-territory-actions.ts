import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useCompany, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { Client, Territory } from "@/types/entities";
import { formatCount } from "@/utils/formatters";

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface TerritoryActions {
  createTerritory(name: string): Promise<boolean>;
  renameTerritory(territory: Territory, name: string): Promise<boolean>;
  deleteTerritory(territory: Territory): Promise<boolean>;
  moveClients(territory: Territory, clients: readonly Client[]): Promise<boolean>;
}

const entity = "territories";

export function useTerritoryActions(): TerritoryActions {
  const outbox = useOutbox();
  const { id: companyId } = useCompany();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  function createTerritory(name: string): Promise<boolean> {
    const payload = { id: createUuid(), name };
    const label = { title: "New territory", detail: name, correctionRoute: "/territories" };
    const write = outbox.create({ entity, label, payload, record: { ...payload, companyId } });
    return reportSave(write, "Territory added");
  }

  function renameTerritory(record: Territory, name: string): Promise<boolean> {
    const label = { title: "Territory name", detail: name, correctionRoute: "/territories" };
    const write = outbox.update({ entity, label, record, payload: { name }, isCorrection: true });
    return reportSave(write, "Territory renamed");
  }

  function deleteTerritory(record: Territory): Promise<boolean> {
    const label = { title: "Territory deleted", detail: record.name };
    const write = outbox.delete({ entity, label, record });
    return reportSave(write, label.title, () => void createTerritory(record.name));
  }

  function moveClients(territory: Territory, clients: readonly Client[]): Promise<boolean> {
    const writes = clients.map((record) => {
      const label = { title: "Client territory", detail: record.name };
      return outbox.update({
        entity: "clients",
        label,
        record,
        payload: { territoryId: territory.id },
      });
    });
    return reportSave(
      Promise.all(writes),
      `${formatCount(clients.length, "client")} moved to ${territory.name}`,
    );
  }

  return { createTerritory, renameTerritory, deleteTerritory, moveClients };
}
