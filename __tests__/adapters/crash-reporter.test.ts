import Bugsnag from "@bugsnag/expo";

import { startCrashReporter } from "@/adapters/native/crash-reporter";

jest.mock("@bugsnag/expo", () => ({ start: jest.fn(), notify: jest.fn() }));

test("never calls Bugsnag in a build without a key", () => {
  startCrashReporter(undefined).reportError(new Error("Sync failed"));

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test("turns off the breadcrumbs that capture console arguments and URLs", () => {
  startCrashReporter("key");

  expect(Bugsnag.start).toHaveBeenCalledWith(
    expect.objectContaining({ apiKey: "key", enabledBreadcrumbTypes: [] }),
  );
});

test("attaches the given metadata to a report", () => {
  const event = { addMetadata: jest.fn() };
  jest.mocked(Bugsnag.notify).mockImplementationOnce((_, onError) => onError(event));

  startCrashReporter("key").reportError(new Error("Sync failed"), { entity: "orders" });

  expect(event.addMetadata).toHaveBeenCalledWith("details", { entity: "orders" });
});

test("leaves the contents of a thrown object out of the report", () => {
  startCrashReporter("key").reportError({ clientName: "Corner Pharmacy" });

  expect(jest.mocked(Bugsnag.notify).mock.calls[0][0]).toEqual(
    new Error("A value of type object was thrown."),
  );
});
