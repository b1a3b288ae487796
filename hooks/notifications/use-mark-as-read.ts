import { useCallback } from "react";

import { useToast } from "@/hooks/feedback/use-toast";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { describeError } from "@/services/api/error-messages";

export function useMarkAsRead(): (notificationIds: readonly string[]) => void {
  const { inbox } = useWorkspace();
  const showToast = useToast();
  return useCallback(
    (notificationIds) => {
      inbox
        .markAsRead(notificationIds)
        .catch((error) => showToast(describeError(error), { tone: "error" }));
    },
    [inbox, showToast],
  );
}
