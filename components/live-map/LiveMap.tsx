import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useLiveMap } from "@/hooks/live-map/use-live-map";
import { useTheme } from "@/hooks/theme/use-theme";
import { useAdapters } from "@/hooks/use-app-services";

import { LiveMapToolbar } from "./LiveMapToolbar";
import { TeamMap } from "./TeamMap";
import { TeamSheet } from "./TeamSheet";

/** The collapsed sheet fits a rep's card at the default font size. */
const COLLAPSED_SHEET_HEIGHT = 220;
const MAX_SHEET_SCALE = 1.3;
const ESTIMATED_TOOLBAR_HEIGHT = 124;

export function LiveMap(): ReactElement {
  const state = useLiveMap();
  const { map } = useAdapters();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [toolbarHeight, setToolbarHeight] = useState(ESTIMATED_TOOLBAR_HEIGHT);
  const sheetHeight = COLLAPSED_SHEET_HEIGHT * Math.max(1, Math.min(fontScale, MAX_SHEET_SCALE));

  return (
    <View style={{ flex: 1, overflow: "hidden", backgroundColor: colors.mapLand }}>
      {map.isAvailable && (
        <TeamMap state={state} topInset={toolbarHeight} bottomInset={sheetHeight} />
      )}
      <LiveMapToolbar state={state} onHeightChange={setToolbarHeight} />
      <TeamSheet state={state} topInset={toolbarHeight} collapsedHeight={sheetHeight} />
    </View>
  );
}
