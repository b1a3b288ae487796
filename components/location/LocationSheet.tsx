import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LocationDisclosure } from "@/components/location/LocationDisclosure";
import { AppText, Banner, Button, Sheet, TintedIcon, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { LocationRequest } from "@/hooks/location/use-location-request";
import type { LocationProblem } from "@/services/tracking/locate";

type ProblemText = { icon: IconName; title: string; remedy: string; repeated: string };

const PROBLEM_TEXTS: Record<Exclude<LocationProblem, "undetermined">, ProblemText> = {
  denied: {
    icon: "map-marker-off-outline",
    title: "Allow location access",
    remedy: "In settings, allow Fieldround to use your location while you use the app.",
    repeated: "Location access is still off.",
  },
  approximate: {
    icon: "map-marker-radius-outline",
    title: "Turn on precise location",
    remedy: "Your phone gives Fieldround only a rough area. In settings, turn on precise location.",
    repeated: "Precise location is still off.",
  },
  servicesOff: {
    icon: "crosshairs-off",
    title: "Turn on location services",
    remedy: "Location is switched off on this phone. Turn it on in settings, then come back.",
    repeated: "Location services are still off.",
  },
  noFix: {
    icon: "satellite-variant",
    title: "Can't find where you are",
    remedy: "Step outside or move near a window, then try again.",
    repeated: "There's still no GPS signal.",
  },
};

interface LocationSheetProps {
  request: LocationRequest;
  /** One sentence on why the action needs a position. */
  reason: string;
}

export function LocationSheet({ request, reason }: LocationSheetProps): ReactElement | null {
  const { problem, isRepeated, isLocating, retry, openSettings, cancel } = request;
  if (!problem) return null;

  if (problem === "undetermined") {
    return (
      <Sheet isOpen onClose={cancel} title="How your location is used">
        <LocationDisclosure />
        <View style={styles.buttons}>
          <Button label="Continue" isLoading={isLocating} onPress={retry} />
          <Button label="Not now" variant="secondary" onPress={cancel} />
        </View>
      </Sheet>
    );
  }

  const { icon, title, remedy, repeated } = PROBLEM_TEXTS[problem];
  const needsSettings = problem !== "noFix";
  return (
    <Sheet isOpen onClose={cancel} title={title}>
      <View style={styles.explanation}>
        <TintedIcon name={icon} tone="warning" size={48} />
        <AppText color="textSecondary" style={styles.text}>
          {reason} {remedy}
        </AppText>
      </View>
      {isRepeated && <Banner tone="warning" message={repeated} />}
      <View style={styles.buttons}>
        {needsSettings && <Button label="Open settings" onPress={openSettings} />}
        <Button
          label="Try again"
          variant={needsSettings ? "secondary" : "primary"}
          isLoading={isLocating}
          onPress={retry}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: "row", gap: spacing.lg },
  text: { flex: 1 },
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
