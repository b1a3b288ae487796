import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { FakeLocation } from "@/dev/fakes/location";

import { Checkbox } from "./Checkbox";
import { Select } from "./Select";

const ANSWER_LABELS = { precise: "Precise", approximate: "Approximate", denied: "Denied" };
const PERMISSION_LABELS = { undetermined: "Not asked", ...ANSWER_LABELS };

export function LocationControls({ location }: { location: FakeLocation }): ReactElement {
  const state = useStore(location.state);
  const { setState } = location.state;
  return (
    <fieldset>
      <legend>Location access</legend>
      <Select
        label="Permission"
        value={state.permission}
        labelsByValue={PERMISSION_LABELS}
        onChange={(permission) => setState({ permission, openedSettings: null })}
      />
      <Select
        label="Prompt answer"
        value={state.promptAnswer}
        labelsByValue={ANSWER_LABELS}
        onChange={(promptAnswer) => setState({ promptAnswer })}
      />
      <Checkbox
        label="Location services"
        isChecked={state.hasServicesEnabled}
        onChange={(hasServicesEnabled) => setState({ hasServicesEnabled, openedSettings: null })}
      />
      {state.openedSettings && <p role="status">The app opened Settings. Change them here.</p>}
      {state.trackingNotice && <p role="status">Notification: {state.trackingNotice.title}</p>}
    </fieldset>
  );
}
