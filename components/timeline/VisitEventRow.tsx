import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { VisitFlags } from "@/components/visits/VisitFlags";
import { radius } from "@/constants/theme";
import { VISIT_OUTCOMES, VISIT_STATUSES } from "@/constants/visits";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import type { Schemas } from "@/types/entities";
import { formatDuration } from "@/utils/formatters";
import { getDurationMs } from "@/utils/timeline";

import { EventRow } from "./EventRow";
import { MARKER_SIZE, type RailPosition } from "./TimelineRow";

interface VisitEventRowProps extends RailPosition {
  entry: Schemas["VisitEntry"];
  /** The same as on the visit's map marker. */
  number: number;
}

export function VisitEventRow({
  entry: { at, visit },
  number,
  ...position
}: VisitEventRowProps): ReactElement {
  const styles = useStyles();
  const { status, outcome, endAt } = visit;
  const { label } =
    status === "completed" && outcome ? VISIT_OUTCOMES[outcome] : VISIT_STATUSES[status];
  return (
    <EventRow
      {...position}
      at={at}
      title={visit.clientName}
      detail={endAt ? `${formatDuration(getDurationMs({ at, endAt }))} · ${label}` : label}
      marker={
        <View style={styles.marker}>
          <AppText variant="label" color="onSelected" isNumeric maxFontSizeMultiplier={1.2}>
            {number}
          </AppText>
        </View>
      }
      onPress={() => router.push(`/visits/${visit.id}`)}
    >
      <VisitFlags visit={visit} />
    </EventRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
}));
