import { registerRootComponent } from "expo";

import { createNativeAdapters } from "@/adapters/native";
import { AppRoot } from "@/components/AppRoot";
import { createAppServices } from "@/services/app-services";

// A headless start runs this file but renders nothing, so the location task is defined from here.
const services = createAppServices(createNativeAdapters());

registerRootComponent(() => <AppRoot services={services} />);
