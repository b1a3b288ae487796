import { type ReactElement, useState } from "react";

import { Button, Card, ListRow } from "@/components/ui";
import { EndVisitSheet } from "@/components/visits/EndVisitSheet";
import { spacing } from "@/constants/theme";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { useMyVisits } from "@/hooks/visits/use-my-visits";

/** Asks for the outcome of a visit that is still in progress from an earlier date. */
export function OvernightVisitCard(): ReactElement | null {
  const today = useToday();
  const { formatDate } = useFormatters();
  const { visitInProgress: visit } = useMyVisits();
  const [isEnding, setIsEnding] = useState(false);
  const closeSheet = (): void => setIsEnding(false);
  if (!visit || visit.plannedDate >= today) return null;
  return (
    <Card style={{ gap: 0, paddingTop: spacing.xs }}>
      <ListRow
        icon="clock-alert-outline"
        tone="warning"
        title={`How did ${visit.clientName} go?`}
        subtitle={`Your visit on ${formatDate(visit.plannedDate, "full")} has no outcome yet.`}
      />
      <Button label="Choose outcome" size="compact" onPress={() => setIsEnding(true)} />
      {isEnding && <EndVisitSheet visit={visit} onClose={closeSheet} onEnded={closeSheet} />}
    </Card>
  );
}
