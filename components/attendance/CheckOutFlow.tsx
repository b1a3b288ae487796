import type { ReactElement } from "react";

import { CheckOutSheet } from "@/components/attendance/CheckOutSheet";
import { EndVisitSheet } from "@/components/visits/EndVisitSheet";
import { useMyVisits } from "@/hooks/visits/use-my-visits";

/** Asks to end a visit in progress, and then to check out. It runs for as long as it is mounted. */
export function CheckOutFlow({ onClose }: { onClose: () => void }): ReactElement {
  const { visitInProgress } = useMyVisits();
  if (!visitInProgress) return <CheckOutSheet onClose={onClose} />;
  return (
    <EndVisitSheet
      visit={visitInProgress}
      reason="This visit is still in progress. End it before you check out."
      onClose={onClose}
    />
  );
}
