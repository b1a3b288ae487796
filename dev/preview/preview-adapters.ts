import type { StoreApi } from "zustand/vanilla";

import { createFakeAdapters, type FakeAdapters } from "@/dev/fakes";
import { type FakeViews, fakeViews } from "@/dev/fakes/views";

import { chooseDocument, downloadSharedFiles } from "./browser-files";
import { drawPhoto } from "./draw-photo";
import { openIndexedDbStorage } from "./indexed-db-storage";
import { INITIAL_POSITION, readPreviewOptions } from "./options";

/** Each frame of the desktop layout is a phone with its own storage, named after the frame. */
function getStorageName(name: string): string {
  return `${window.name || "phone-1"}/${name}`;
}

/** Keeps `fields` of a fake's state across a reload, as a phone does across an app restart. */
function persistState<State>(name: string, store: StoreApi<State>, fields: (keyof State)[]): void {
  const key = getStorageName(name);
  store.setState(JSON.parse(localStorage.getItem(key) ?? "{}"));
  store.subscribe((state) => {
    const entries = fields.map((field) => [field, state[field]]);
    localStorage.setItem(key, JSON.stringify(Object.fromEntries(entries)));
  });
}

export function createPreviewAdapters(): FakeAdapters & FakeViews {
  const adapters = createFakeAdapters({
    apiUrl: readPreviewOptions().apiUrl,
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    openStorage: (name) => openIndexedDbStorage(getStorageName(name)),
    drawPhoto,
    chooseDocument,
  });
  downloadSharedFiles(adapters.sharing);
  adapters.location.state.setState({ position: INITIAL_POSITION });
  persistState("network", adapters.network.state, ["isOnline"]);
  persistState("camera", adapters.camera.state, ["isPermitted", "pendingUris"]);
  persistState("battery", adapters.battery.state, ["percentage"]);
  persistState("notifications", adapters.notifications.state, ["permission", "promptAnswer"]);
  persistState("location", adapters.location.state, [
    "permission",
    "promptAnswer",
    "hasServicesEnabled",
    "position",
  ]);
  return { ...adapters, ...fakeViews };
}
