import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/components/ui";

export interface DecisionLabels {
  approve: string;
  reject: string;
}

interface DecisionButtonsProps {
  labels: DecisionLabels;
  /** What is decided. It completes each button's accessible name. */
  subject: string;
  /** The size of a selection. It follows each label, so that "Cancel" cannot mean "stop selecting". */
  count?: number;
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionButtons({
  labels,
  subject,
  count,
  onApprove,
  onReject,
}: DecisionButtonsProps): ReactElement {
  const countSuffix = count ? ` ${count}` : "";
  return (
    <ButtonRow>
      <Button
        label={labels.reject + countSuffix}
        aria-label={`${labels.reject} ${subject}`}
        variant="secondary"
        size="compact"
        isDisabled={count === 0}
        onPress={onReject}
      />
      <Button
        label={labels.approve + countSuffix}
        aria-label={`${labels.approve} ${subject}`}
        size="compact"
        isDisabled={count === 0}
        onPress={onApprove}
      />
    </ButtonRow>
  );
}
