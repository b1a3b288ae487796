import { useToast } from "@/hooks/feedback/use-toast";
import { useCompany } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";

/** Returns a function that opens the system's share sheet with the company's invite code. */
export function useShareInviteCode(): () => void {
  const { name, inviteCode } = useCompany();
  const { sharing } = useAdapters();
  const showToast = useToast();
  return function shareInviteCode(): void {
    const message = `Join ${name} on Fieldround: create an account, choose "Join a company" and enter the code ${inviteCode}`;
    sharing
      .shareText(message)
      .catch(() =>
        showToast(`Couldn't open sharing. Your invite code is ${inviteCode}.`, { tone: "error" }),
      );
  };
}
