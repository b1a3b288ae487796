import type { ReactElement } from "react";
import { Linking } from "react-native";

import { IconButton } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const showToast = useToast();

  function startCall(): void {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
      showToast(`This device can't make calls. The number is ${phone}.`, { tone: "error" }),
    );
  }

  return <IconButton icon="phone-outline" label={`Call ${name}`} onPress={startCall} />;
}
