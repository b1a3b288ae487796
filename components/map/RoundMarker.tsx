import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, type IconName } from "@/components/ui";
import { radius, sizes, type ColorName } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-app-services";
import { useTheme } from "@/hooks/theme/use-theme";
import type { Coordinates } from "@/utils/distance";

const HALO_WIDTH = 11;

interface RoundMarkerProps extends Coordinates {
  /** Initials, a count or a stop's number. */
  text?: string;
  icon?: IconName;
  color: ColorName;
  diameter?: number;
  /** Adds a halo, and raises the marker above the others. */
  isSelected?: boolean;
  /** The accessible name. */
  label: string;
  onPress?: () => void;
}

export function RoundMarker({
  lat,
  lng,
  text = "",
  icon,
  color,
  diameter = 36,
  isSelected = false,
  label,
  onPress,
}: RoundMarkerProps): ReactElement {
  const { Marker } = useAdapters().map;
  const { colors } = useTheme();
  const fill = colors[color];
  const side = Math.max(sizes.touchTarget, diameter + (isSelected ? 2 * HALO_WIDTH : 0));
  const discStyle = {
    width: diameter,
    height: diameter,
    borderWidth: diameter < 32 ? 2 : 3,
    borderColor: colors.pinOutline,
    backgroundColor: fill,
  };
  return (
    <Marker
      lat={lat}
      lng={lng}
      size={{ width: side, height: side }}
      appearanceKey={[text, icon, fill, diameter, isSelected].join()}
      accessibilityLabel={label}
      zIndex={isSelected ? 2 : Number(onPress !== undefined)}
      onPress={onPress}
    >
      {/* The suffix is the alpha channel of an #RRGGBBAA colour. */}
      <View style={[styles.circle, styles.frame, isSelected && { backgroundColor: `${fill}38` }]}>
        <View style={[styles.circle, discStyle]}>
          {icon ? (
            <Icon name={icon} size={diameter / 2} color="onFill" />
          ) : (
            <AppText
              variant="button"
              color="onFill"
              allowFontScaling={false}
              style={{ fontSize: Math.max(12, diameter / 3) }}
            >
              {text}
            </AppText>
          )}
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  frame: { flex: 1 },
});
