import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useShareInviteCode } from "@/hooks/team/use-share-invite-code";

import { type SetupAction, useSetupAction } from "./use-setup-action";

interface NoRepsState {
  title: string;
  message: string;
  action: SetupAction;
}

/** The empty state of a screen about the team. `purpose` is one sentence on what it will show. */
export function useNoRepsState(purpose: string): NoRepsState {
  const { role } = useCurrentMember();
  const setupAction = useSetupAction();
  const shareInviteCode = useShareInviteCode();
  // A rep who joins with the invite code has no manager.
  const assignmentNote = "After a rep joins, an admin adds them to your team.";
  return {
    title: "No reps yet",
    message: role === "admin" ? purpose : `${purpose} ${assignmentNote}`,
    action: setupAction ?? { label: "Share invite code", onPress: shareInviteCode },
  };
}
