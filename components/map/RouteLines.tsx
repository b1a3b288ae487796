import { memo, type ReactElement } from "react";

import { useAdapters } from "@/hooks/use-app-services";
import { useTheme } from "@/hooks/theme/use-theme";
import type { Coordinates } from "@/utils/distance";

const LINE_WIDTH = 4;

interface RouteLinesProps {
  segments: readonly { points: readonly Coordinates[] }[];
}

/** Draws each segment as its own line, so that a gap in a trail stays a gap. */
export const RouteLines = memo(function RouteLines({ segments }: RouteLinesProps): ReactElement[] {
  const { Polyline } = useAdapters().map;
  const { colors } = useTheme();
  return segments
    .filter(({ points }) => points.length > 1)
    .map(({ points }, index) => (
      <Polyline key={index} coordinates={points} color={colors.mapTrail} width={LINE_WIDTH} />
    ));
});
