import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { MAP_SHEET_HANDLE_HEIGHT } from "@/components/map/MapSheet";
import { useLiveMap } from "@/hooks/live-map/use-live-map";
import { useTheme } from "@/hooks/theme/use-theme";
import { useAdapters } from "@/hooks/use-app-services";

import { LiveMapToolbar } from "./LiveMapToolbar";
import { TeamMap } from "./TeamMap";
import { TeamSheet } from "./TeamSheet";

const COLLAPSED_LIST_HEIGHT = 220;
/** A rep's card that needs more than this share of the window scrolls. */
const MAX_CARD_HEIGHT_RATIO = 0.45;
const ESTIMATED_TOOLBAR_HEIGHT = 124;

export function LiveMap(): ReactElement {
  const state = useLiveMap();
  const { map } = useAdapters();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const [toolbarHeight, setToolbarHeight] = useState(ESTIMATED_TOOLBAR_HEIGHT);
  const [cardHeight, setCardHeight] = useState(COLLAPSED_LIST_HEIGHT);
  const sheetHeight = state.selectedRep
    ? Math.min(cardHeight + MAP_SHEET_HANDLE_HEIGHT, windowHeight * MAX_CARD_HEIGHT_RATIO)
    : COLLAPSED_LIST_HEIGHT;

  return (
    <View style={{ flex: 1, overflow: "hidden", backgroundColor: colors.mapLand }}>
      {map.isAvailable && (
        <TeamMap state={state} topInset={toolbarHeight} bottomInset={sheetHeight} />
      )}
      <LiveMapToolbar state={state} onHeightChange={setToolbarHeight} />
      <TeamSheet
        state={state}
        topInset={toolbarHeight}
        collapsedHeight={sheetHeight}
        onCardHeightChange={setCardHeight}
      />
    </View>
  );
}
