import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NotificationBell } from "@/components/notifications/NotificationBell";
import { FilterChips, DataAgeBanner, type Option, SearchField } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import type { LiveMapState } from "@/hooks/live-map/use-live-map";
import { filterByDuty, type DutyFilter } from "@/utils/live-team";

const DUTY_OPTIONS: readonly Option<DutyFilter>[] = [
  { value: "onDuty", label: "On duty" },
  { value: "noRecentUpdate", label: "No recent update" },
  { value: "offDuty", label: "Off duty" },
];

interface LiveMapToolbarProps {
  state: LiveMapState;
  onHeightChange: (height: number) => void;
}

export function LiveMapToolbar({ state, onHeightChange }: LiveMapToolbarProps): ReactElement {
  const { reps, selectedRep, query, isSearching, filter, offlineAge } = state;
  const insets = useSafeAreaInsets();
  const options = DUTY_OPTIONS.map(({ value, label }) => ({
    value,
    label: `${label} ${filterByDuty(reps, value).length}`,
  }));

  return (
    <View
      style={[styles.toolbar, { paddingTop: insets.top + spacing.md }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {/* The field shows the selected rep's name, so clearing it returns to the list. */}
      <SearchField
        isFloating
        placeholder="Find a rep"
        value={selectedRep?.member.name ?? query}
        onChangeText={state.changeQuery}
        trailing={<NotificationBell variant="plain" />}
      />
      {reps.length > 0 && (
        <FilterChips
          options={options}
          value={isSearching ? null : filter}
          onChange={state.changeFilter}
        />
      )}
      {offlineAge && <DataAgeBanner age={offlineAge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
});
