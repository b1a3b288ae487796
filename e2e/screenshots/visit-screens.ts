import demoAccounts from "@/dev/demo-accounts.json";
import type { FakeLocationState } from "@/dev/fakes/location";
import type { Visit } from "@/types/entities";

import { type Api, createApi, requireData } from "../support/api";
import type { Phone } from "../support/phone";
import { addVisitPhoto, endVisit } from "../support/visits";
import { pressButton, waitForToastEnd } from "./actions";
import type { Screen } from "./screens";

const OFFSET_FROM_PIN_DEGREES = 0.0012;

export async function signInToApi(role: string): Promise<Api> {
  const { email, password } = demoAccounts.find((account) => account.role === role)!;
  const tokens = await requireData(
    createApi().POST("/auth/session", { body: { email, password } }),
  );
  return createApi(tokens.accessToken);
}

async function fetchVisitsByStatus(api: Api, status: Visit["status"]): Promise<Visit[]> {
  const query = { status, limit: 500 };
  return (await requireData(api.GET("/visits", { params: { query } }))).items;
}

/** Works offline, so that the demo data stays the same for the other screens. */
async function startFirstVisit(phone: Phone): Promise<void> {
  const { page } = phone;
  const api = await signInToApi("rep");
  const params = { path: { id: (await fetchVisitsByStatus(api, "planned")).at(-1)!.clientId } };
  const { lat, lng } = await requireData(api.GET("/clients/{id}", { params }));
  await phone.setPosition({
    lat: lat! - OFFSET_FROM_PIN_DEGREES,
    lng: lng! + OFFSET_FROM_PIN_DEGREES,
  });
  await phone.waitUntilIdle();
  await phone.setAirplaneMode(true);
  await page.getByRole("button", { name: /^Start visit to/ }).click();
  await page.getByRole("button", { name: "Check in and start" }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Move the cooler next to the till.");
  await waitForToastEnd(phone, "Visit started");
}

/** The sheet that explains why `locationState` prevents a check-in. */
function createLocationScreen(name: string, locationState: Partial<FakeLocationState>): Screen {
  return {
    route: "/today",
    name,
    async prepare(phone) {
      await phone.setLocationState(locationState);
      await pressButton(phone, "Check in");
    },
  };
}

export const REP_VISIT_SCREENS: Screen[] = [
  { route: "/my-route" },
  {
    route: "/today",
    name: "today-unplanned",
    prepare: (phone) => pressButton(phone, "Unplanned visit"),
  },
  {
    route: "/today",
    name: "today-check-in-first",
    prepare: (phone) => pressButton(phone, /^Start visit to/),
  },
  createLocationScreen("today-disclosure", { permission: "undetermined" }),
  createLocationScreen("today-location-approximate", { permission: "approximate" }),
  createLocationScreen("today-location-services-off", { hasServicesEnabled: false }),
  createLocationScreen("today-location-no-fix", { position: null }),
  {
    route: "/today",
    name: "today-location-denied",
    async prepare(phone) {
      await phone.setLocationState({ permission: "denied" });
      await pressButton(phone, "Check in");
      await phone.waitUntilIdle();
      await pressButton(phone, "Try again");
    },
  },
  {
    route: "/today",
    name: "today-check-out",
    async prepare(phone) {
      await phone.setAirplaneMode(true);
      await pressButton(phone, "Check in");
      await pressButton(phone, "Check out");
      await waitForToastEnd(phone, "You're checked in");
    },
  },
  { route: "/my-route", name: "visit-planned", prepare: (phone) => pressButton(phone, /^2.* · /) },
  {
    route: "/today",
    name: "visit-add-photo",
    async prepare(phone) {
      await startFirstVisit(phone);
      await pressButton(phone, "Add photo");
    },
  },
  {
    route: "/today",
    name: "visit-camera-denied",
    async prepare(phone) {
      await startFirstVisit(phone);
      await phone.page.evaluate(() =>
        window.previewPhone.adapters.camera.state.setState({ isPermitted: false }),
      );
      await pressButton(phone, "Add photo");
      await phone.waitUntilIdle();
      await pressButton(phone, "Take photo");
    },
  },
  {
    route: "/today",
    name: "visit-photo",
    async prepare(phone) {
      await startFirstVisit(phone);
      await addVisitPhoto(phone);
      await pressButton(phone, "View Photo");
      await waitForToastEnd(phone, "Photo added");
    },
  },
  { route: "/today", name: "visit", prepare: startFirstVisit },
  {
    route: "/today",
    name: "visit-end",
    async prepare(phone) {
      await startFirstVisit(phone);
      await phone.page.getByRole("button", { name: "End visit" }).click();
      await phone.waitUntilIdle();
      await phone.page.getByRole("radio", { name: "Rescheduled" }).click();
    },
  },
  {
    route: "/today",
    name: "today-working",
    async prepare(phone) {
      await startFirstVisit(phone);
      await addVisitPhoto(phone);
      await endVisit(phone, "No order");
      await waitForToastEnd(phone, "Visit ended");
    },
  },
];

export const MANAGER_VISIT_SCREENS: Screen[] = [
  {
    route: "/",
    name: "visit",
    async prepare(phone) {
      const visits = await fetchVisitsByStatus(await signInToApi("manager"), "completed");
      const visit = visits.find(({ photoUrls, notes }) => photoUrls.length > 0 && notes);
      await phone.navigate(`/visits/${(visit ?? visits[0])!.id}`);
    },
  },
];
