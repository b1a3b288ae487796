import { router } from "expo-router";

import { useCurrentMember } from "@/hooks/session/use-workspace";

import { useSetupProgress } from "./use-setup-progress";

export interface SetupAction {
  label: string;
  onPress: () => void;
}

/** The button that leads from an empty screen to the checklist. Only an admin has one. */
export function useSetupAction(): SetupAction | undefined {
  const { role } = useCurrentMember();
  const { hasOpenSteps } = useSetupProgress();
  if (role !== "admin" || !hasOpenSteps) return undefined;
  return { label: "Set up your company", onPress: () => router.push("/setup") };
}
