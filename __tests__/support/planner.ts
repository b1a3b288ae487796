import { screen, within } from "@testing-library/react-native";

import { buildClient } from "./client-records";
import { buildMember } from "./records";
import { renderApp } from "./render-app";
import { buildVisit } from "./visit-records";

export const AMARA = buildMember({ name: "Amara Obi" });
export const DEV = buildMember({ name: "Dev Kapoor" });

/** On a meridian, 1.1 km apart, in the order Alder, Cedar, Birch. */
export const ALDER = buildClient({ name: "Alder Market", lat: 40.7 });
export const BIRCH = buildClient({ name: "Birch Pharmacy", lat: 40.72 });
export const CEDAR = buildClient({ name: "Cedar Grocers", lat: 40.71 });

/** Amara's Monday: Alder, Birch, Cedar. */
export const visits = [ALDER, BIRCH, CEDAR].map((client, index) =>
  buildVisit(AMARA, client, { sequence: index + 1 }),
);

export function renderManagerApp(route, records = {}, options = {}) {
  return renderApp({
    role: "manager",
    route,
    records: { members: [AMARA, DEV], clients: [ALDER, BIRCH, CEDAR], visits, ...records },
    ...options,
  });
}

/** Returns the first word of each client name among the remaining visits, in route order. */
export function listRemainingClients() {
  const group = screen.queryByLabelText("Remaining visits");
  const names = group ? within(group).getAllByText(/^(Alder|Birch|Cedar) /) : [];
  return names.map((element) => element.props.children.split(" ")[0]);
}
