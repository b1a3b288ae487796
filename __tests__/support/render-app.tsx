import { act, renderRouter } from "expo-router/testing-library";
import { createStore, useStore } from "zustand";

import { createFakeAdapters } from "@/dev/fakes";
import { fakeViews } from "@/dev/fakes/views";
import { FaultServer } from "@/dev/fault-server";
import { AppServicesContext } from "@/hooks/use-app-services";
import { createAppServices } from "@/services/app-services";

import { buildCompany, buildMember, DEFAULT_TIME } from "./records";

/** Lets pending promises and `durationMs` of fake time pass, and renders the result. */
export async function advanceAppTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function createServer({ member, company, hasCompany, records, handlers }) {
  const account = { id: crypto.randomUUID(), name: member.name, email: member.email };
  const server = new FaultServer(
    hasCompany ? { account, member, company } : { account, member: null, company: null },
  );
  for (const [entity, entityRecords] of Object.entries(records)) {
    entityRecords.forEach((record) => server.records.put(entity, record));
  }
  for (const [route, handler] of Object.entries(handlers)) {
    const isHandlerFunction = typeof handler === "function";
    server.addRoute(route, isHandlerFunction ? handler : () => ({ status: 200, body: handler }));
  }
  return server;
}

/**
 * Starts the app's services with fake adapters and a fault server.
 *
 * - `records` maps an entity to the records that the server holds.
 * - `handlers` maps a route such as "GET /trails" to a handler or to the body of a 200 response.
 * - `prepare` receives `{ server, adapters }` before the app starts.
 */
async function startApp({
  role = "rep",
  member = buildMember({ role }),
  company = buildCompany(),
  isSignedIn = true,
  hasCompany = true,
  records = {},
  handlers = {},
  now = DEFAULT_TIME,
  prepare = undefined,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const server = createServer({ member, company, hasCompany, records, handlers });
  const adapters = { ...createFakeAdapters({ fetch: server.fetch }), ...fakeViews };
  await prepare?.({ server, adapters });

  const services = createAppServices(adapters);
  const signInResult = services.session
    .restore()
    .then(() => isSignedIn && services.session.start(server.issueTokens()));
  await Promise.all([signInResult, jest.advanceTimersByTimeAsync(0)]);
  return { server, adapters, services, member, company };
}

/**
 * Renders `routes`, by default the real ones, and waits for the first sync. `remount` closes and
 * reopens every screen. The other options are those of `startApp`.
 */
export async function renderApp({ routes = "./app", route = "/", ...options } = {}) {
  const mountedServices = createStore(() => null);
  function ServicesProvider({ children }) {
    const services = useStore(mountedServices);
    return services && <AppServicesContext value={services}>{children}</AppServicesContext>;
  }
  // `renderRouter` installs new fake timers, which would drop those of services that had started.
  renderRouter(routes, { initialUrl: route, wrapper: ServicesProvider });
  const app = await startApp(options);

  async function remount() {
    act(() => mountedServices.setState(null, true));
    act(() => mountedServices.setState(app.services, true));
    await advanceAppTime();
  }
  await remount();
  return { ...app, remount };
}
