import { useMemo, useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { LocationSheet } from "@/components/location/LocationSheet";
import { MapCard } from "@/components/map/MapCard";
import { Button, ButtonRow, FieldFrame, ListRow, TextButton } from "@/components/ui";
import { useLocationRequest } from "@/hooks/location/use-location-request";
import type { ClientFields, ClientFormValues } from "@/utils/client-form";
import { formatCoordinates } from "@/utils/parse-coordinates";

import { PinMarker } from "./PinMarker";
import { PinSheet } from "./PinSheet";

interface PinFieldProps {
  control: Control<ClientFormValues, unknown, ClientFields>;
}

export function PinField({ control }: PinFieldProps): ReactElement {
  const {
    field: { value: pin, onChange },
  } = useController({ control, name: "pin" });
  const locationRequest = useLocationRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const focus = useMemo(() => (pin ? [pin] : []), [pin]);

  async function setCurrentPosition(): Promise<void> {
    const position = await locationRequest.requestPosition();
    if (position) onChange({ lat: position.lat, lng: position.lng });
  }

  return (
    <FieldFrame
      label="Pin"
      hint={pin ? undefined : "Optional. It puts the client on the map and confirms visits."}
      labelAction={pin ? { label: "Remove pin", onPress: () => onChange(null) } : undefined}
    >
      {pin ? (
        <MapCard
          focus={focus}
          height={120}
          footer={
            <ListRow
              title={formatCoordinates(pin)}
              action={<TextButton label="Move pin" onPress={() => setIsSheetOpen(true)} />}
            />
          }
        >
          <PinMarker pin={pin} />
        </MapCard>
      ) : (
        <ButtonRow>
          <Button
            label="I'm here"
            icon="crosshairs-gps"
            variant="secondary"
            isLoading={locationRequest.isLocating}
            onPress={setCurrentPosition}
          />
          <Button
            label="Set pin"
            icon="map-outline"
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
        </ButtonRow>
      )}
      <PinSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        pin={pin}
        onSelect={onChange}
      />
      <LocationSheet request={locationRequest} reason="The pin is set from your position." />
    </FieldFrame>
  );
}
