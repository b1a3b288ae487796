import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler } from "react-native";

import { buildClient } from "@/__tests__/support/client-records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";

const PREVIEW_ROUTE = "POST /imports/clients/preview";
const COMMIT_ROUTE = "POST /imports/clients";
const DOCUMENT = { name: "outlets.csv", mimeType: "text/csv", content: "Name,Firma\nSam,Elm" };
const REFUSAL = {
  rowNumber: 7,
  cause: "too_large",
  columnLabel: "Latitude",
  value: "91",
  detail: "90",
};

/** Answers like the server: with the mapping that was sent, or else with the one by header. */
function createReportHandler(fields) {
  return ({ body }) => {
    const mapping = body.mapping ? JSON.parse(body.mapping) : { name: 0 };
    const columns = [
      { attribute: "name", label: "Name", isRequired: true },
      { attribute: "contact_name", label: "Contact", isRequired: false },
    ];
    const report = {
      sourceColumns: [
        { header: "Name", example: "Sam" },
        { header: "Firma", example: "Elm" },
      ],
      columns: columns.map((column) => ({
        ...column,
        sourceIndex: mapping[column.attribute] ?? null,
      })),
      newCount: 1200,
      changedCount: 34,
      unchangedCount: 5,
      refusals: [],
      newReferences: [],
    };
    return { status: 200, body: { ...report, ...fields } };
  };
}

async function renderImport(reportFields = {}, document = DOCUMENT) {
  const handler = createReportHandler(reportFields);
  const app = await renderApp({
    role: "admin",
    route: "/import/clients",
    handlers: { [PREVIEW_ROUTE]: handler, [COMMIT_ROUTE]: handler },
  });
  app.adapters.documentPicker.state.setState({ document });
  return app;
}

async function openReview() {
  await pressButton("Choose a file");
  await pressButton("Preview import");
}

async function chooseColumn(rowName, optionName) {
  await pressButton(rowName);
  fireEvent.press(screen.getByRole("radio", { name: optionName }));
  await advanceAppTime();
}

test("the review shows the counts before anything is saved", async () => {
  const { server } = await renderImport({ refusals: [REFUSAL] });

  await openReview();

  for (const label of ["New: 1,200", "Changed: 34", "Unchanged: 5", "Refused: 1"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(server.listRequests(COMMIT_ROUTE)).toEqual([]);
});

test("a refusal shows its row, its cause and the remedy", async () => {
  await renderImport({ refusals: [REFUSAL] });

  await openReview();

  expect(screen.getByText("Row 7")).toBeOnTheScreen();
  expect(screen.getByText("Latitude “91” is too high")).toBeOnTheScreen();
  expect(screen.getByText("The highest allowed is 90.")).toBeOnTheScreen();
});

test("imported clients are in the list after the result", async () => {
  const { server } = await renderImport();
  await openReview();
  server.records.put("clients", buildClient({ name: "Elm Deli" }));

  await pressButton("Import 1,234 clients");
  expect(screen.getByText("1,234 clients imported")).toBeOnTheScreen();
  await pressButton("View clients");

  expect(await screen.findByText("Elm Deli")).toBeOnTheScreen();
});

test("the result leads a new company back to its checklist", async () => {
  await renderImport();
  await openReview();
  await pressButton("Import 1,234 clients");

  await pressButton("Continue setup");

  expect(screen).toHavePathname("/setup");
});

test("an adjusted mapping is previewed and then imported", async () => {
  const { server } = await renderImport();
  await pressButton("Choose a file");

  await chooseColumn(/^Name:/, /Firma/);
  await pressButton("Preview import");
  await pressButton("Import 1,234 clients");

  expect(server.listRequests(PREVIEW_ROUTE)[1].body.mapping).toBe('{"name":1}');
  expect(server.listRequests(COMMIT_ROUTE)[0].body.mapping).toBe('{"name":1}');
});

test("giving the name's column to another field warns that the name is missing", async () => {
  await renderImport();
  await pressButton("Choose a file");

  await chooseColumn(/^Contact:/, /Name/);

  expect(screen.getByText(/Choose a column for Name/)).toBeOnTheScreen();
});

test("progress is shown while the server works", async () => {
  const { server } = await renderImport();
  server.injectFault(PREVIEW_ROUTE, { type: "delay", delayMs: 3000 });

  await pressButton("Choose a file");

  expect(screen.getByRole("progressbar", { name: "Upload" })).toBeOnTheScreen();
});

test("a file that changes nothing offers no import", async () => {
  await renderImport({ newCount: 0, changedCount: 0 });

  await openReview();

  expect(screen.getByText("Your clients already match this file.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose another file" })).toBeEnabled();
});

test("a refused file names the cause and the row", async () => {
  const { server } = await renderImport();
  const fields = { rowNumber: "3" };
  const fault = { type: "refuse", status: 422, code: "import_quote_invalid", fields };
  server.injectFault(PREVIEW_ROUTE, fault);

  await pressButton("Choose a file");

  expect(screen.getByText(/^Row 3: A quotation mark is unclosed/)).toBeOnTheScreen();
});

test("a file over 10 MB is refused without an upload", async () => {
  const { server, adapters } = await renderImport();
  const document = { ...DOCUMENT, uri: "file:///cache/large.csv", byteCount: 11_000_000 };
  jest.spyOn(adapters.documentPicker, "pickDocument").mockResolvedValue(document);

  await pressButton("Choose a file");

  expect(screen.getByText(/This file is over 10 MB/)).toBeOnTheScreen();
  expect(server.listRequests(PREVIEW_ROUTE)).toEqual([]);
});

test("cancelling the picker stays on the first step", async () => {
  await renderImport({}, null);

  await pressButton("Choose a file");

  expect(screen.getByLabelText("Step 1 of 3")).toBeOnTheScreen();
});

test("an import whose answer was lost can be repeated", async () => {
  const { server } = await renderImport();
  await openReview();
  server.injectFault(COMMIT_ROUTE, { type: "dropResponse" }, 1);

  await pressButton("Import 1,234 clients");
  expect(screen.getByText(/The connection dropped/)).toBeOnTheScreen();
  await pressButton("Import 1,234 clients");

  expect(screen.getByText("1,234 clients imported")).toBeOnTheScreen();
});

test("offline, the screen says that it needs a connection", async () => {
  const { adapters } = await renderImport();

  await act(async () => adapters.network.setAirplaneMode(true));

  expect(screen.getByText("You're offline. Importing needs a connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose a file" })).toBeDisabled();
});

test("the system's back button returns from the review to the columns", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderImport();
  await openReview();

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.getByText("Match the columns")).toBeOnTheScreen();
});
