import type { ReactElement } from "react";

import { Button, ListRow, RowGroup } from "@/components/ui";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useTargetActions } from "@/hooks/targets/use-target-actions";
import { useFormatters } from "@/hooks/use-company-time";

interface CopyTargetsCardProps {
  month: string;
  sourceMonth: string;
}

export function CopyTargetsCard({ month, sourceMonth }: CopyTargetsCardProps): ReactElement {
  const { copyTargets } = useTargetActions(month);
  const reportSave = useSaveFeedback();
  const sourceName = useFormatters().formatDate(sourceMonth, "month");
  return (
    <RowGroup>
      <ListRow
        title="No targets yet"
        subtitle={`Reuse those of ${sourceName}`}
        action={
          <Button
            label="Copy"
            aria-label={`Copy targets of ${sourceName}`}
            icon="content-copy"
            variant="secondary"
            size="compact"
            onPress={() => void reportSave(copyTargets(), "Targets copied")}
          />
        }
      />
    </RowGroup>
  );
}
