import { AppState } from "react-native";

import type { AppLifecycle } from "@/adapters/types";

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    listener(AppState.currentState === "active");
    const subscription = AppState.addEventListener("change", (status) =>
      listener(status === "active"),
    );
    return () => subscription.remove();
  },
};
