import { SplashScreen, Stack } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { AppProviders } from "@/components/navigation/AppProviders";
import { FullScreenFailure } from "@/components/navigation/FullScreenFailure";
import { useSession } from "@/hooks/session/use-session";
import { useAppFonts } from "@/hooks/theme/use-app-fonts";
import { useAppServices } from "@/hooks/use-app-services";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const { session } = useAppServices();
  const state = useSession();
  const isReady = useAppFonts() && (state.status !== "restoring" || state.error !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (state.status === "restoring") {
    return (
      <FullScreenFailure
        title="Couldn't open your data"
        message="This phone's storage couldn't be read. Nothing was deleted."
        onRetry={() => void session.restore()}
      />
    );
  }
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={state.status === "signedIn"}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={state.status !== "signedIn"}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
