import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { PreviewPhone } from "../phone";
import { Checkbox } from "./Checkbox";
import { DemoSignIn } from "./DemoSignIn";
import { LocationControls } from "./LocationControls";
import { PositionControls } from "./PositionControls";

interface ControlPanelProps {
  title: string;
  phone: PreviewPhone;
}

export function ControlPanel({ title, phone }: ControlPanelProps): ReactElement {
  const { network, location, camera } = phone.adapters;
  const { isOnline } = useStore(network.state);
  const { isPermitted } = useStore(camera.state);
  return (
    <aside className="panel" aria-label={title}>
      <h2>{title}</h2>
      <DemoSignIn phone={phone} />
      <fieldset>
        <legend>Device</legend>
        <Checkbox label="Airplane mode" isChecked={!isOnline} onChange={network.setAirplaneMode} />
        <Checkbox
          label="Camera access"
          isChecked={isPermitted}
          onChange={(isChecked) => camera.state.setState({ isPermitted: isChecked })}
        />
        <button onClick={phone.restart}>Restart the app</button>
      </fieldset>
      <LocationControls location={location} />
      <PositionControls location={location} />
    </aside>
  );
}
