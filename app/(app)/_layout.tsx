import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";

import { WorkspaceProvider } from "@/components/WorkspaceProvider";
import { AppStack } from "@/components/navigation/AppStack";
import { AlertNavigator } from "@/components/notifications/AlertNavigator";
import { useSession } from "@/hooks/session/use-session";

export default function AppLayout(): ReactElement | null {
  const state = useSession();
  if (state.status !== "signedIn") return null;
  return (
    <WorkspaceProvider workspace={state.workspace}>
      <BottomSheetModalProvider>
        <AppStack />
        <AlertNavigator />
      </BottomSheetModalProvider>
    </WorkspaceProvider>
  );
}
