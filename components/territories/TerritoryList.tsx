import { useState, type ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { DataList, FloatingButton, ListRow, Sheet, StackScreen } from "@/components/ui";
import { useTerritoryUsage, type TerritoryUsage } from "@/hooks/territories/use-territory-usage";
import { describeError } from "@/services/api/error-messages";
import type { Territory } from "@/types/entities";

import { TerritoryClientsSheet } from "./TerritoryClientsSheet";
import { TerritoryForm } from "./TerritoryForm";

export function TerritoryList(): ReactElement {
  const { usages, isLoading, error, refresh } = useTerritoryUsage();
  const [selection, setSelection] = useState<TerritoryUsage | "new" | null>(null);
  const [pickerTerritory, setPickerTerritory] = useState<Territory | null>(null);
  const selectedUsage = selection === "new" ? null : selection;
  const closeSheet = (): void => setSelection(null);
  const openNewTerritory = (): void => setSelection("new");

  function openClientPicker(territory: Territory): void {
    closeSheet();
    setPickerTerritory(territory);
  }

  return (
    <StackScreen
      title="Territories"
      subtitle="A rep sees the clients of their territory"
      isScrollable={false}
      floatingAction={
        usages.length > 0 && <FloatingButton label="Add territory" onPress={openNewTerritory} />
      }
    >
      <DataList
        items={usages}
        getKey={({ territory }) => territory.id}
        renderItem={(usage) => (
          <ListRow
            title={usage.territory.name}
            subtitle={usage.summary ?? "No members or clients yet"}
            icon="map-outline"
            tone={usage.summary ? "accent" : "neutral"}
            onPress={() => setSelection(usage)}
          >
            <UnsentChip id={usage.territory.id} />
          </ListRow>
        )}
        header={<SyncBanner />}
        isLoading={isLoading}
        errorTitle="Couldn't load the territories"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
        empty={{
          icon: "map-outline",
          title: "No territories yet",
          message: "Until you split your clients into areas, every rep sees all of them.",
          action: { label: "Add a territory", onPress: openNewTerritory },
        }}
      />
      <Sheet
        isOpen={selection !== null}
        onClose={closeSheet}
        title={selectedUsage ? "Edit territory" : "New territory"}
        subtitle={selectedUsage?.summary ?? undefined}
        hasForm
      >
        <TerritoryForm usage={selectedUsage} onDone={closeSheet} onAddClients={openClientPicker} />
      </Sheet>
      {pickerTerritory && (
        <TerritoryClientsSheet
          territory={pickerTerritory}
          onClose={() => setPickerTerritory(null)}
        />
      )}
    </StackScreen>
  );
}
