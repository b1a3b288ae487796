import { Image } from "expo-image";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui";
import { radius, spacing, tones } from "@/constants/theme";
import { usePhoto, useUploadState } from "@/hooks/photos/use-photo";
import { createThemedStyles, useTheme } from "@/hooks/theme/use-theme";

import { UNAVAILABLE_STATES, UPLOAD_STATES } from "./photo-states";

/** A square, non-interactive picture with its loading, unavailable and upload states. */
export function PhotoThumbnail({ url, size }: { url: string; size: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, imageUri, markFailed } = usePhoto(url);
  const uploadState = useUploadState(url);
  const badge = uploadState && UPLOAD_STATES[uploadState];
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {status === "loading" && (
        <ActivityIndicator aria-label="Loading photo" color={colors.placeholder} />
      )}
      {(status === "offline" || status === "failed") && (
        <View role="img" aria-label={UNAVAILABLE_STATES[status].title}>
          <Icon name={UNAVAILABLE_STATES[status].icon} color="placeholder" />
        </View>
      )}
      {imageUri && (
        <Image
          source={{ uri: imageUri }}
          accessibilityLabel="Photo"
          // A copy in the library's disk cache would outlive the member's erasure.
          cachePolicy="memory"
          onError={markFailed}
          style={StyleSheet.absoluteFill}
        />
      )}
      {badge && (
        <View
          role="img"
          aria-label={badge.label}
          style={[styles.badge, { backgroundColor: colors[tones[badge.tone].background] }]}
        >
          <Icon name={badge.icon} size={14} color={tones[badge.tone].foreground} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.input,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  badge: {
    position: "absolute",
    left: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
}));
