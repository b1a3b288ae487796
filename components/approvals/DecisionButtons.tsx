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
  isDisabled?: boolean;
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionButtons({
  labels,
  subject,
  isDisabled,
  onApprove,
  onReject,
}: DecisionButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        label={labels.reject}
        aria-label={`${labels.reject} ${subject}`}
        variant="secondary"
        size="compact"
        isDisabled={isDisabled}
        onPress={onReject}
      />
      <Button
        label={labels.approve}
        aria-label={`${labels.approve} ${subject}`}
        size="compact"
        isDisabled={isDisabled}
        onPress={onApprove}
      />
    </ButtonRow>
  );
}
