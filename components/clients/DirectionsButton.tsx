import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";

import { IconButton } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";

interface DirectionsButtonProps {
  name: string;
  /** "lat,lng" or an address. */
  destination: string;
}

export function DirectionsButton({ name, destination }: DirectionsButtonProps): ReactElement {
  const showToast = useToast();

  function openMapsApp(): void {
    const prefix = Platform.OS === "ios" ? "https://maps.apple.com/?daddr=" : "geo:0,0?q=";
    Linking.openURL(prefix + encodeURIComponent(destination)).catch(() =>
      showToast("No maps app was found on this device.", { tone: "error" }),
    );
  }

  return (
    <IconButton
      icon="navigation-variant-outline"
      label={`Directions to ${name}`}
      onPress={openMapsApp}
    />
  );
}
