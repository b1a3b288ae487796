import type { ReactElement } from "react";
import { Image, type ImageStyle, type StyleProp } from "react-native";

interface BrandMarkProps {
  size: number;
  style?: StyleProp<ImageStyle>;
}

export function BrandMark({ size, style }: BrandMarkProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={require("../../assets/images/icon.png")}
      style={[{ width: size, height: size, borderRadius: size * 0.28 }, style]}
    />
  );
}
