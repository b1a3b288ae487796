import { useWindowDimensions } from "react-native";

import { sizes } from "@/constants/theme";

const MIN_SIDE_BY_SIDE_WIDTH = 280;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

export interface Layout {
  isTablet: boolean;
  isNarrow: boolean;
  isShort: boolean;
  /** True when the font scale leaves too little width for content that sits side by side. */
  isStacked: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletMinWidth && height >= sizes.tabletMinHeight,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    isStacked: width / fontScale < MIN_SIDE_BY_SIDE_WIDTH,
  };
}
