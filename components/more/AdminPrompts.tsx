import { router } from "expo-router";
import type { ReactElement } from "react";

import { SetupPrompt } from "@/components/setup/SetupPrompt";
import { UnassignedRepsBanner } from "@/components/team/UnassignedRepsBanner";
import { useCurrentMember } from "@/hooks/session/use-workspace";

export function AdminPrompts(): ReactElement | null {
  if (useCurrentMember().role !== "admin") return null;
  return (
    <>
      <SetupPrompt />
      <UnassignedRepsBanner onPress={() => router.push("/team?filter=unassigned")} />
    </>
  );
}
