import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";
import { useSetupAction } from "@/hooks/setup/use-setup-action";
import { useFormatters } from "@/hooks/use-company-time";
import type { PlanDay } from "@/utils/planning";

import { openNewSchedule } from "./open-new-schedule";

interface EmptyDayProps {
  day: PlanDay;
  /** Absent when nothing can be added to the day. */
  onAddClients: (() => void) | undefined;
}

export function EmptyDay({ day, onAddClients }: EmptyDayProps): ReactElement {
  const dateText = useFormatters().formatDate(day.date, "full");
  const clients = useRecords("clients");
  const setupAction = useSetupAction();

  if (!clients.error && clients.records.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No clients to visit yet"
        message="Add the shops that your reps call on, then plan their days here."
        action={
          setupAction ?? { label: "Add a client", onPress: () => router.push("/clients/new") }
        }
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title="No visits planned"
      message={
        onAddClients
          ? `Choose who to visit on ${dateText}, or set up a schedule that repeats.`
          : `Nothing was planned for ${dateText}.`
      }
      action={onAddClients && { label: "Add clients", onPress: onAddClients }}
      secondaryAction={{ label: "Set up a schedule", onPress: () => openNewSchedule(day) }}
    />
  );
}
