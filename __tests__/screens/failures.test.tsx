import { screen } from "expo-router/testing-library";

import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";
import * as syncSummary from "@/components/sync/sync-summary";

describe("unreadable storage", () => {
  function renderWithUnreadableStorage() {
    const prepare = ({ adapters }) => adapters.storage.setReadError(new Error("Read failed"));
    return renderApp({ isSignedIn: false, prepare });
  }

  test("is explained at launch", async () => {
    await renderWithUnreadableStorage();

    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
  });

  test("is read again on a retry", async () => {
    const { adapters } = await renderWithUnreadableStorage();
    adapters.storage.setReadError(null);

    await pressButton("Retry");

    expect(screen).toHavePathname("/sign-in");
  });
});

describe("a render error", () => {
  const error = new Error("Render failed");

  async function renderCrashedApp() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    const summarizeSync = jest.spyOn(syncSummary, "summarizeSync").mockImplementation(() => {
      throw error;
    });
    return { ...(await renderApp({ route: "/sync" })), summarizeSync };
  }

  afterEach(() => jest.restoreAllMocks());

  test("shows the crash screen", async () => {
    await renderCrashedApp();

    expect(screen.getByText("Everything you saved is still on this phone.")).toBeOnTheScreen();
  });

  test("is reported", async () => {
    const { adapters } = await renderCrashedApp();

    expect(adapters.crashReporter.reports).toMatchObject([{ error }]);
  });

  test("is left by a retry", async () => {
    const { summarizeSync } = await renderCrashedApp();
    summarizeSync.mockRestore();

    await pressButton("Retry");
    await advanceAppTime(100);

    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
  });
});
