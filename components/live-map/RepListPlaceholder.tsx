import type { ReactElement } from "react";

import { EmptyState, FailureState, SkeletonRows } from "@/components/ui";
import type { LiveMapState } from "@/hooks/live-map/use-live-map";
import { useNoRepsState } from "@/hooks/setup/use-no-reps-state";
import { describeError } from "@/services/api/error-messages";
import type { DutyFilter } from "@/utils/live-team";

const EMPTY_FILTER_TEXTS: Record<DutyFilter, { title: string; message: string }> = {
  onDuty: { title: "Nobody is on duty", message: "A rep's pin appears when they check in." },
  noRecentUpdate: {
    title: "No missing updates",
    message: "Reps are listed here after 5 minutes without an update.",
  },
  offDuty: { title: "Everyone is on duty", message: "All your reps have checked in." },
};

/** What the sheet shows while it has no rep to list. */
export function RepListPlaceholder({ state }: { state: LiveMapState }): ReactElement {
  const { reps, filter, query, changeQuery, changeFilter } = state;

  const noRepsState = useNoRepsState("Reps appear on this map when they check in.");

  if (state.isLoading) return <SkeletonRows rowCount={3} />;
  if (state.error) {
    return (
      <FailureState
        title="Couldn't load your team"
        message={describeError(state.error)}
        onRetry={state.refresh}
      />
    );
  }
  if (reps.length === 0) return <EmptyState icon="account-group-outline" {...noRepsState} />;
  if (state.isSearching) {
    return (
      <EmptyState
        icon="magnify-close"
        tone="neutral"
        title="No matches"
        message={`No rep's name matches “${query.trim()}”.`}
        action={{ label: "Show all reps", onPress: () => changeQuery("") }}
      />
    );
  }
  return (
    <EmptyState
      icon="map-marker-account-outline"
      tone="neutral"
      {...EMPTY_FILTER_TEXTS[filter]}
      action={
        filter === "onDuty"
          ? { label: "See who is off duty", onPress: () => changeFilter("offDuty") }
          : { label: "See who is on duty", onPress: () => changeFilter("onDuty") }
      }
    />
  );
}
