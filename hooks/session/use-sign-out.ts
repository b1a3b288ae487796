import { useAppServices } from "@/hooks/use-app-services";

export function useSignOut(): () => void {
  const { session, adapters } = useAppServices();
  // The screen has closed by the time the clean-up can fail, so a failure is only reported.
  return () => void session.signOut().catch(adapters.crashReporter.reportError);
}
