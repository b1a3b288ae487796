import { Image } from "expo-image";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText, Button, Icon } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { usePhoto } from "@/hooks/photos/use-photo";
import { useTheme } from "@/hooks/theme/use-theme";

import { UNAVAILABLE_STATES } from "./photo-states";
import { ZoomView, type ZoomViewProps } from "./ZoomView";

interface PhotoPageProps extends Omit<ZoomViewProps, "children"> {
  url: string;
  label: string;
}

/** One page of the viewer. */
export function PhotoPage({ url, label, ...zoomProps }: PhotoPageProps): ReactElement {
  const { colors } = useTheme();
  const { status, imageUri, retry, markFailed } = usePhoto(url);
  if (imageUri) {
    return (
      <ZoomView {...zoomProps}>
        <Image
          source={{ uri: imageUri }}
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          onError={markFailed}
          style={StyleSheet.absoluteFill}
        />
      </ZoomView>
    );
  }
  const unavailable = (status === "offline" || status === "failed") && UNAVAILABLE_STATES[status];
  return (
    <View style={[styles.state, { width: zoomProps.width, height: zoomProps.height }]}>
      {unavailable ? (
        <>
          <Icon name={unavailable.icon} size={40} color="onHeroSecondary" />
          <AppText variant="section" color="onHero" style={styles.text}>
            {unavailable.title}
          </AppText>
          <AppText color="onHeroSecondary" style={styles.text}>
            {unavailable.message}
          </AppText>
        </>
      ) : (
        <ActivityIndicator aria-label="Loading photo" size="large" color={colors.onHero} />
      )}
      {status === "failed" && (
        <Button
          label="Retry"
          variant="onHero"
          size="compact"
          style={styles.retry}
          onPress={retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.xxl },
  text: { textAlign: "center" },
  retry: { marginTop: spacing.sm },
});
