import { useStore } from "zustand";

import { useAppServices } from "@/hooks/use-app-services";
import type { SessionState } from "@/services/session/session";

export function useSession(): SessionState {
  return useStore(useAppServices().session.state);
}
