import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppMap } from "@/components/map/AppMap";
import { ClusteredMarkers } from "@/components/map/ClusteredMarkers";
import { FitButton } from "@/components/map/FitButton";
import { Sheet } from "@/components/ui";
import { radius } from "@/constants/theme";
import type { LiveMapState } from "@/hooks/live-map/use-live-map";
import { useMapFocus } from "@/hooks/map/use-map-focus";
import { formatCount } from "@/utils/formatters";
import type { LiveRep } from "@/utils/live-team";

import { RepMarker, type RepPin } from "./RepMarker";
import { RepRoute } from "./RepRoute";
import { RepRow } from "./RepRow";

const FIT_MARGIN = 40;

interface TeamMapProps {
  state: LiveMapState;
  /** The heights that the toolbar and the collapsed sheet cover. */
  topInset: number;
  bottomInset: number;
}

function toPins(reps: readonly LiveRep[]): RepPin[] {
  return reps.flatMap(({ member: { id, name }, presence }) =>
    presence
      ? { id, name, lat: presence.lat, lng: presence.lng, freshness: presence.freshness }
      : [],
  );
}

export function TeamMap({ state, topInset, bottomInset }: TeamMapProps): ReactElement {
  const { reps, listedReps, selectedRep, trail, filter, query, selectRep } = state;
  const [sameSpotIds, setSameSpotIds] = useState<string[]>([]);

  const pins = toPins(listedReps.filter((rep) => rep !== selectedRep));
  const selectedPins = toPins(selectedRep ? [selectedRep] : []);
  const trailPoints = trail?.segments.flatMap(({ points }) => points) ?? [];

  const subject = selectedRep ? [selectedRep.member.id, trail !== undefined] : [filter, query];
  const subjectCoordinates = selectedRep ? [...selectedPins, ...trailPoints] : pins;
  const { focus, refit } = useMapFocus(subject.join(), subjectCoordinates);

  function handleMapPress(): void {
    Keyboard.dismiss();
    selectRep(null);
  }

  function selectFromSheet(memberId: string): void {
    setSameSpotIds([]);
    selectRep(memberId);
  }

  return (
    // The map continues under the sheet's rounded corners.
    <View style={[StyleSheet.absoluteFill, { bottom: bottomInset - radius.sheet }]}>
      <AppMap
        focus={focus}
        padding={{ top: topInset + FIT_MARGIN, right: 80, bottom: FIT_MARGIN }}
        bottomInset={radius.sheet}
        onPress={handleMapPress}
        style={StyleSheet.absoluteFill}
      >
        {selectedRep && trail && <RepRoute memberId={selectedRep.member.id} trail={trail} />}
        <ClusteredMarkers
          pins={pins}
          pinNoun="reps"
          renderPin={(pin) => <RepMarker {...pin} onPress={selectRep} />}
          onSameSpotPress={setSameSpotIds}
        />
        {selectedPins.map((pin) => (
          <RepMarker key={pin.id} {...pin} isSelected onPress={selectRep} />
        ))}
      </AppMap>
      {subjectCoordinates.length > 0 && (
        <FitButton
          label={selectedRep ? "Show the whole route" : "Show everyone"}
          onPress={refit}
          bottomInset={radius.sheet}
        />
      )}
      <Sheet
        isOpen={sameSpotIds.length > 0}
        onClose={() => setSameSpotIds([])}
        title={`${formatCount(sameSpotIds.length, "rep")} here`}
      >
        <View>
          {reps
            .filter(({ member }) => sameSpotIds.includes(member.id))
            .map((rep) => (
              <RepRow key={rep.member.id} rep={rep} onPress={selectFromSheet} />
            ))}
        </View>
      </Sheet>
    </View>
  );
}
