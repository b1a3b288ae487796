import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AddClientsSheet } from "@/components/planner/AddClientsSheet";
import { PositionButtons } from "@/components/sortable/PositionButtons";
import { SortableRows } from "@/components/sortable/SortableRows";
import { AppText, Button, Card, FieldFrame, ListRow, MenuSheet } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useToast } from "@/hooks/feedback/use-toast";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import { getPin } from "@/utils/client-search";
import { moveItem } from "@/utils/move-item";
import { MAX_VISITS_PER_DAY } from "@/utils/planning";
import { getRouteDistanceM, listPins, shortenRoute } from "@/utils/route-plan";

import type { ScheduleControlProps } from "./RecurrenceFields";

/** The schedule's clients in visiting order. */
export function RouteField({ control }: ScheduleControlProps): ReactElement {
  const {
    field: { ref: registerField, ...field },
    fieldState,
  } = useController({ control, name: "clientIds" });
  const { value: clientIds, onChange } = field;
  const clientsById = useRecords("clients").recordsById;
  const { formatDistance } = useFormatters();
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = clientIds.findIndex((id) => id === selectedId);
  const stops = clientIds.map((id) => {
    const client = clientsById.get(id);
    return { id, client, pin: client ? getPin(client) : null };
  });
  const pinCount = listPins(stops).length;
  const getName = (id: string): string => clientsById.get(id)?.name ?? "Client";

  function applyShortestRoute(): void {
    const result = shortenRoute(stops);
    if (result.savedM === 0) {
      return showToast("This is already the shortest route", { tone: "info" });
    }
    onChange(result.stops.map(({ id }) => id));
    const onUndo = (): void => onChange(clientIds);
    showToast(`Route shortened by ${formatDistance(result.savedM)}`, { onUndo });
  }

  return (
    <FieldFrame
      registerField={registerField}
      label={
        pinCount > 1 ? `Clients · about ${formatDistance(getRouteDistanceM(stops))}` : "Clients"
      }
      labelAction={
        pinCount > 2 ? { label: "Shorten route", onPress: applyShortestRoute } : undefined
      }
      errorMessage={fieldState.error?.message}
    >
      {stops.length > 0 && (
        <Card style={styles.card}>
          <SortableRows
            items={stops}
            getKey={({ id }) => id}
            getName={({ id }) => getName(id)}
            renderItem={({ id, client }, index) => (
              <ListRow
                title={getName(id)}
                subtitle={client?.archived ? "Archived, so it gets no visits" : client?.address}
                leading={
                  <AppText
                    isNumeric
                    variant="label"
                    color="textSecondary"
                    align="center"
                    style={styles.number}
                  >
                    {index + 1}
                  </AppText>
                }
                hasChevron={false}
                onPress={() => setSelectedId(id)}
              />
            )}
            onReorder={(orderedStops) => onChange(orderedStops.map(({ id }) => id))}
          />
        </Card>
      )}
      <Button
        label="Add clients"
        icon="plus"
        variant="tinted"
        onPress={() => setIsPickerOpen(true)}
      />
      <AddClientsSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        excludedIds={new Set(clientIds)}
        maxCount={MAX_VISITS_PER_DAY - clientIds.length}
        onConfirm={(clients) => onChange([...clientIds, ...clients.map(({ id }) => id)])}
      />
      {selectedId && (
        <MenuSheet
          isOpen
          onClose={() => setSelectedId(null)}
          title={getName(selectedId)}
          actions={[
            {
              label: "Remove from schedule",
              icon: "minus-circle-outline",
              isDestructive: true,
              onPress: () => onChange(clientIds.filter((id) => id !== selectedId)),
            },
          ]}
        >
          <PositionButtons
            index={selectedIndex}
            count={clientIds.length}
            onMove={(toIndex) => onChange(moveItem(clientIds, selectedIndex, toIndex))}
          />
        </MenuSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs, marginBottom: spacing.xs },
  number: { minWidth: spacing.xl },
});
