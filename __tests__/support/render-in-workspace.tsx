import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";

import { AppProviders } from "@/components/navigation/AppProviders";
import { WorkspaceProvider } from "@/components/WorkspaceProvider";
import { useAppServices } from "@/hooks/use-app-services";

import { renderApp } from "./render-app";

/** Renders `Screen` as the only route of a signed-in app. `options` are those of `renderApp`. */
export async function renderInWorkspace(Screen, options = {}) {
  function Route() {
    return (
      <AppProviders>
        <WorkspaceProvider workspace={useAppServices().session.workspace}>
          <BottomSheetModalProvider>
            <Screen />
          </BottomSheetModalProvider>
        </WorkspaceProvider>
      </AppProviders>
    );
  }
  const app = await renderApp({ ...options, routes: { index: Route } });
  return { ...app, workspace: app.services.session.workspace };
}
