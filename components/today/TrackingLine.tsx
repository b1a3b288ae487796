import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CheckInSheet } from "@/components/attendance/CheckInSheet";
import { AppText, Button, Icon, type IconName } from "@/components/ui";
import { type ColorName, spacing } from "@/constants/theme";
import { useTracking } from "@/hooks/location/use-tracking";
import type { TrackingStatus } from "@/services/tracking/tracker";

const STATUS_LINES: Record<TrackingStatus, { icon: IconName; text: string; color?: ColorName }> = {
  starting: { icon: "crosshairs", text: "Checking location sharing" },
  off: { icon: "shield-check-outline", text: "Your location isn't being shared" },
  active: { icon: "crosshairs-gps", text: "Sharing your location until you check out" },
  weakSignal: {
    icon: "crosshairs-question",
    text: "Weak GPS signal. Sharing continues when it's back",
    color: "onHeroAccent",
  },
  interrupted: {
    icon: "alert-outline",
    text: "Location sharing has stopped. Your hours still count",
    color: "onHeroDanger",
  },
};

/** The hero card's last line: whether location is being shared, and how to resume it. */
export function TrackingLine(): ReactElement {
  const { status, resume, locationRequest } = useTracking();
  const { icon, text, color = "onHeroSecondary" } = STATUS_LINES[status];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText role="status" aria-live="polite" variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
      {status === "interrupted" && (
        <Button
          label="Resume"
          aria-label="Resume location sharing"
          size="compact"
          isLoading={locationRequest.isLocating}
          onPress={resume}
        />
      )}
      <CheckInSheet request={locationRequest} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
