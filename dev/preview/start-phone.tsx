import { registerRootComponent } from "expo";
import { router, type Href } from "expo-router";

import { AppRoot } from "@/components/AppRoot";
import { readData } from "@/services/api/api-client";
import { createAppServices } from "@/services/app-services";

import { mountDrawer } from "./controls/mount";
import { setFontScale } from "./font-scale";
import { PHONE_STARTED_EVENT } from "./phone";
import { createPreviewAdapters } from "./preview-adapters";
import { supportSheetInputs } from "./sheet-inputs";

export function startPhone({ hasControls }: { hasControls: boolean }): void {
  supportSheetInputs();
  const adapters = createPreviewAdapters();
  const services = createAppServices(adapters);
  registerRootComponent(() => <AppRoot services={services} />);

  window.previewPhone = {
    adapters,
    async signIn(body) {
      const { session } = services;
      await session.restore();
      const tokens = await readData(session.api.POST("/auth/session", { body }));
      await session.signOut();
      await session.start(tokens);
    },
    navigate: (route) => router.navigate(route as Href),
    returnToTabs: () => router.dismissTo("/more"),
    restart: () => location.replace("/"),
    setFontScale,
  };
  window.parent.dispatchEvent(new Event(PHONE_STARTED_EVENT));
  if (hasControls) mountDrawer(window.previewPhone);
}
