import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { useState, type ReactElement } from "react";

import { useSession } from "@/hooks/session/use-session";

export default function AuthLayout(): ReactElement {
  const { status } = useSession();
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={status === "signedOut"}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="create-account" />
            <Stack.Screen name="forgot-password" />
            <Stack.Screen name="reset-password" />
            <Stack.Screen name="request-deletion" />
          </Stack.Protected>
          <Stack.Protected guard={status !== "signedOut"}>
            <Stack.Screen name="get-started" />
            <Stack.Screen name="create-company" />
            <Stack.Screen name="join-company" />
          </Stack.Protected>
        </Stack>
      </BottomSheetModalProvider>
    </QueryClientProvider>
  );
}
