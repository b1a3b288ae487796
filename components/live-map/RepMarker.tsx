import { memo, type ReactElement } from "react";

import { RoundMarker } from "@/components/map/RoundMarker";
import type { Pin } from "@/utils/clustering";
import type { Freshness } from "@/utils/freshness";
import { getInitials } from "@/utils/initials";

import { FRESHNESS_STYLES } from "./freshness-style";

const FRESHNESS_LABELS: Record<Freshness, string> = {
  fresh: "up to date",
  stale: "no update for over 5 minutes",
  old: "no update for over 30 minutes",
};

/** Every field is a primitive, so that `memo` skips the markers that did not change. */
export interface RepPin extends Pin {
  name: string;
  freshness: Freshness;
}

interface RepMarkerProps extends RepPin {
  isSelected?: boolean;
  onPress: (memberId: string) => void;
}

export const RepMarker = memo(function RepMarker({
  id,
  lat,
  lng,
  name,
  freshness,
  isSelected = false,
  onPress,
}: RepMarkerProps): ReactElement {
  return (
    <RoundMarker
      lat={lat}
      lng={lng}
      text={getInitials(name)}
      color={FRESHNESS_STYLES[freshness].pinColor}
      diameter={isSelected ? 46 : 38}
      isSelected={isSelected}
      label={`Pin of ${name}, ${FRESHNESS_LABELS[freshness]}`}
      onPress={() => onPress(id)}
    />
  );
});
