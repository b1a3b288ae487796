import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useSetupProgress } from "@/hooks/setup/use-setup-progress";
import { useShareInviteCode } from "@/hooks/team/use-share-invite-code";

/** The landing screen's empty state. It leads a new company's admin to the checklist. */
export function NoRepsState(): ReactElement {
  const isAdmin = useCurrentMember().role === "admin";
  const { hasOpenSteps } = useSetupProgress();
  const shareInviteCode = useShareInviteCode();
  const content =
    isAdmin && hasOpenSteps
      ? {
          message: "Add your clients and products, and invite your team. It takes ten minutes.",
          action: { label: "Set up your company", onPress: () => router.push("/setup") },
        }
      : {
          message: "Reps join with your invite code, and appear here when they check in.",
          action: { label: "Share invite code", onPress: shareInviteCode },
        };
  return <EmptyState icon="account-group-outline" title="No reps yet" {...content} />;
}
