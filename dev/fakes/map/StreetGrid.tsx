import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import { useTheme } from "@/hooks/theme/use-theme";

import { useCamera } from "./camera";

const TILE_SIZE = 600;
const ROTATION_DEGREES = -14;
const TILE_OFFSETS = [-2, -1, 0, 1, 2].flatMap((x) => [-2, -1, 0, 1, 2].map((y) => ({ x, y })));
const RIVER = "M90 0C90 110 160 180 130 300S90 490 90 600";
const PARKS = "M306 156h88v88h-88zM156 456h88v38h-88zM506 406h38v88h-38z";

function createGridPath(offsets: number[]): string {
  return offsets.map((offset) => `M${offset} 0V${TILE_SIZE}M0 ${offset}H${TILE_SIZE}`).join("");
}

const STREETS = createGridPath([50, 150, 200, 250, 400, 450, 550]);
const AVENUES = createGridPath([100, 300, 500]);

/** An invented city that repeats, and moves with the camera. */
export function StreetGrid({ bottomInset }: { bottomInset: number }): ReactElement {
  const { center, scale, size } = useCamera();
  const { colors } = useTheme();

  // The grid grows with the zoom, and returns to its base size at every whole zoom level.
  const gridScale = 0.65 * 2 ** (Math.log2(scale) % 1);
  const angle = (-ROTATION_DEGREES * Math.PI) / 180;
  const x = ((center.x * Math.cos(angle) - center.y * Math.sin(angle)) * scale) / gridScale;
  const y = ((center.x * Math.sin(angle) + center.y * Math.cos(angle)) * scale) / gridScale;
  const transform = [
    `translate(${size.width / 2} ${size.height / 2})`,
    `rotate(${ROTATION_DEGREES})`,
    `scale(${gridScale})`,
    `translate(${-(x % TILE_SIZE)} ${-(y % TILE_SIZE)})`,
  ].join(" ");

  return (
    <Svg width={size.width} height={size.height + bottomInset} style={StyleSheet.absoluteFill}>
      <Rect width="100%" height="100%" fill={colors.mapLand} />
      <G transform={transform} fill="none">
        {TILE_OFFSETS.map((tile) => (
          <G
            key={`${tile.x},${tile.y}`}
            transform={`translate(${tile.x * TILE_SIZE} ${tile.y * TILE_SIZE})`}
          >
            <Path d={STREETS} stroke={colors.mapRoad} strokeWidth={2.5} />
            <Path d={PARKS} fill={colors.mapPark} />
            <Path d={RIVER} stroke={colors.mapWater} strokeWidth={24} />
            <Path d={AVENUES} stroke={colors.mapRoad} strokeWidth={7} />
          </G>
        ))}
      </G>
    </Svg>
  );
}
