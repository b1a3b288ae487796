import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LocationSheet } from "@/components/location/LocationSheet";
import { AppMap } from "@/components/map/AppMap";
import { Button, ButtonRow, FieldFrame, Input, Sheet } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useKnownPosition } from "@/hooks/location/use-known-position";
import { useLocationRequest } from "@/hooks/location/use-location-request";
import { useRecords } from "@/hooks/records/use-records";
import { useAdapters } from "@/hooks/use-app-services";
import { hasPin } from "@/utils/client-search";
import type { Coordinates } from "@/utils/distance";
import { formatCoordinates, isLink, parseCoordinates } from "@/utils/parse-coordinates";

import { PinMarker } from "./PinMarker";

interface PinEditorProps {
  pin: Coordinates | null;
  onSelect: (pin: Coordinates) => void;
}

interface PinSheetProps extends PinEditorProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Sets a pin by a tap on the map, from the current position or from pasted coordinates. */
export function PinSheet({ isOpen, onClose, pin, onSelect }: PinSheetProps): ReactElement {
  const { isAvailable: hasMap } = useAdapters().map;

  function selectPin(selectedPin: Coordinates): void {
    onClose();
    onSelect(selectedPin);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Set the pin"
      subtitle={hasMap ? "Tap the map, or paste coordinates" : undefined}
      isTall={hasMap}
      isContentDraggable={false}
      hasForm
    >
      <PinEditor pin={pin} onSelect={selectPin} />
    </Sheet>
  );
}

function describeProblem(text: string): string {
  return isLink(text)
    ? "This link has no coordinates in it. In your maps app, hold a finger on the place and copy its coordinates."
    : "Enter latitude (up to 90), then longitude (up to 180), such as 40.6872, -73.9745.";
}

function PinEditor({ pin: initialPin, onSelect }: PinEditorProps): ReactElement {
  const locationRequest = useLocationRequest();
  const knownPosition = useKnownPosition(initialPin === null);
  const { records: clients } = useRecords("clients");
  const [text, setText] = useState(initialPin ? formatCoordinates(initialPin) : "");
  // Null until a pin is set, so that a late position can still centre the map.
  const [focus, setFocus] = useState(initialPin && [initialPin]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [clientPins] = useState(() => clients.filter(hasPin));
  const pin = parseCoordinates(text);
  const errorMessage = !pin && (isSubmitted || isLink(text)) ? describeProblem(text) : undefined;
  const defaultFocus = useMemo(
    () => (knownPosition ? [knownPosition] : clientPins),
    [knownPosition, clientPins],
  );

  function changeText(nextText: string): void {
    const nextPin = parseCoordinates(nextText);
    setText(nextText);
    if (nextPin) setFocus([nextPin]);
  }

  async function fillCurrentPosition(): Promise<void> {
    const position = await locationRequest.requestPosition();
    if (position) changeText(formatCoordinates(position));
  }

  function placePin(coordinates: Coordinates): void {
    setText(formatCoordinates(coordinates));
    setFocus(focus ?? defaultFocus);
  }

  return (
    <>
      <FieldFrame label="Coordinates or a maps link" errorMessage={errorMessage}>
        <Input
          aria-label="Coordinates or a maps link"
          placeholder="40.6872, -73.9745"
          value={text}
          onChangeText={changeText}
          isInvalid={errorMessage !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          selectTextOnFocus
        />
      </FieldFrame>
      <AppMap focus={focus ?? defaultFocus} onPress={placePin} style={styles.map}>
        {pin && <PinMarker pin={pin} />}
      </AppMap>
      <ButtonRow>
        <Button
          label="I'm here"
          icon="crosshairs-gps"
          variant="secondary"
          isLoading={locationRequest.isLocating}
          onPress={fillCurrentPosition}
        />
        <Button label="Use this pin" onPress={() => (pin ? onSelect(pin) : setIsSubmitted(true))} />
      </ButtonRow>
      <LocationSheet request={locationRequest} reason="The pin is set from your position." />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: radius.card, overflow: "hidden" },
});
