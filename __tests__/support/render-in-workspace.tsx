import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { renderRouter } from "expo-router/testing-library";

import { AppProviders } from "@/components/navigation/AppProviders";
import { WorkspaceProvider } from "@/components/WorkspaceProvider";
import { AppServicesContext } from "@/hooks/use-app-services";

import { advanceAppTime, startApp } from "./render-app";

/** Renders `Screen` as the only route of a signed-in app. `remount` closes and reopens it. */
export async function renderInWorkspace(Screen, options = {}) {
  const app = await startApp(options);
  const { workspace } = app.services.session;
  const wrapper = ({ children }) => (
    <AppServicesContext value={app.services}>{children}</AppServicesContext>
  );
  const Route = () => (
    <AppProviders>
      <WorkspaceProvider workspace={workspace}>
        <BottomSheetModalProvider>
          <Screen />
        </BottomSheetModalProvider>
      </WorkspaceProvider>
    </AppProviders>
  );

  let view;
  async function remount() {
    view?.unmount();
    view = renderRouter({ index: Route }, { wrapper });
    await advanceAppTime();
  }
  await remount();
  return { ...app, workspace, remount };
}
