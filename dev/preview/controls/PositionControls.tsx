import { computeDestinationPoint } from "geolib";
import { useState, type FormEvent, type ReactElement } from "react";
import { useStore } from "zustand";

import type { FakeLocation } from "@/dev/fakes/location";

import { INITIAL_POSITION } from "../options";
import { Checkbox } from "./Checkbox";

/** Longer than the distance that triggers a ping. */
const STEP_DISTANCE_M = 150;
const BEARINGS = { West: 270, North: 0, South: 180, East: 90 };
const NUMBER_FIELDS = [
  { name: "lat", label: "Latitude", min: -90, max: 90 },
  { name: "lng", label: "Longitude", min: -180, max: 180 },
  { name: "accuracyM", label: "Accuracy (m)", min: 0, max: 10_000 },
] as const;

export function PositionControls({ location }: { location: FakeLocation }): ReactElement {
  const { position } = useStore(location.state);
  const [positionBeforeLoss, setPositionBeforeLoss] = useState(INITIAL_POSITION);
  const shownPosition = position ?? positionBeforeLoss;

  function updatePosition(changes: Partial<typeof shownPosition>): void {
    location.state.setState({ position: { ...shownPosition, ...changes } });
  }

  function setHasFix(hasFix: boolean): void {
    setPositionBeforeLoss(shownPosition);
    location.state.setState({ position: hasFix ? shownPosition : null });
  }

  function movePosition(bearing: number): void {
    const start = { lat: shownPosition.lat, lng: shownPosition.lng };
    const { latitude, longitude } = computeDestinationPoint(start, STEP_DISTANCE_M, bearing);
    updatePosition({ lat: Number(latitude.toFixed(6)), lng: Number(longitude.toFixed(6)) });
  }

  function submitPosition(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const { elements } = event.currentTarget;
    const entries = NUMBER_FIELDS.map(({ name }) => {
      return [name, (elements.namedItem(name) as HTMLInputElement).valueAsNumber];
    });
    updatePosition(Object.fromEntries(entries));
  }

  return (
    <fieldset>
      <legend>Position</legend>
      <div className="row" role="group" aria-label={`Move ${STEP_DISTANCE_M} m`}>
        {Object.entries(BEARINGS).map(([direction, bearing]) => (
          <button key={direction} onClick={() => movePosition(bearing)}>
            {direction}
          </button>
        ))}
      </div>
      <form key={JSON.stringify(shownPosition)} onSubmit={submitPosition}>
        {NUMBER_FIELDS.map(({ label, ...field }) => (
          <label key={field.name}>
            {label}
            <input
              {...field}
              type="number"
              step="any"
              required
              defaultValue={shownPosition[field.name]}
            />
          </label>
        ))}
        <button>Set position</button>
      </form>
      <Checkbox label="GPS fix" isChecked={position !== null} onChange={setHasFix} />
      <Checkbox
        label="Mock location app"
        isChecked={shownPosition.mocked}
        onChange={(mocked) => updatePosition({ mocked })}
      />
    </fieldset>
  );
}
