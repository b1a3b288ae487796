import { act, screen } from "expo-router/testing-library";

import { buildProduct } from "@/__tests__/support/client-records";
import { advanceAppTime } from "@/__tests__/support/render-app";
import {
  AUDIT_LINES,
  buildAudit,
  buildAuditedClient,
  chooseToggleOption,
  getToggleOption,
  QUESTION,
  renderAudits,
  TEMPLATE,
  VISIT,
} from "@/__tests__/support/render-audits";
import { CLIENT } from "@/__tests__/support/render-orders";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const LAST_AUDIT = buildAudit({ date: "2027-02-22", enteredAt: "2027-02-22T10:00:00.000Z" });

async function openForm(records = {}) {
  const app = await renderAudits({ records });
  await pressButton("Shelf audit");
  return app;
}

function openPrefilledForm() {
  return openForm({ clients: [buildAuditedClient(LAST_AUDIT)] });
}

async function replaceTemplate({ server, services }, fields) {
  server.records.put("audit-templates", { ...TEMPLATE, ...fields });
  act(() => void services.session.workspace.synchronize());
  await advanceAppTime();
}

test("a first audit is sent with its products, answers and visit", async () => {
  const { listBodies } = await openForm();
  await chooseToggleOption("Cold brew", "In stock");
  await chooseToggleOption("Oat bar", "Out");
  await chooseToggleOption(QUESTION.text, "No");
  await fillFields({
    "Facings of Cold brew": "11",
    "Shelf price of Cold brew": "2,5",
    "Total facings": "48",
  });
  await pressButton("More facings of Cold brew");
  await pressButton("Finish audit");
  expect(listBodies("POST /audits")).toMatchObject([
    {
      clientId: CLIENT.id,
      visitId: VISIT.id,
      lines: AUDIT_LINES,
      categoryFacings: 48,
      answers: [{ ...QUESTION, isYes: false }],
    },
  ]);
});

test("an audit starts from the values of a colleague's last audit", async () => {
  await openPrefilledForm();
  expect(screen.getByLabelText("Facings of Cold brew")).toHaveDisplayValue("12");
  expect(screen.getByLabelText("Shelf price of Cold brew")).toHaveDisplayValue("2.50");
  expect(screen.getByLabelText("Total facings")).toHaveDisplayValue("48");
  expect(getToggleOption("Oat bar", "Out")).toBeChecked();
  expect(getToggleOption(QUESTION.text, "Yes")).toBeChecked();
});

test("the footer's scores follow the input", async () => {
  await openPrefilledForm();
  await chooseToggleOption("Oat bar", "In stock");
  expect(screen.getByLabelText("Availability: 100%")).toBeOnTheScreen();
  expect(screen.getByLabelText("Share of shelf: 27%")).toBeOnTheScreen();
});

test("an audit finished offline ends with availability and share of shelf", async () => {
  const { adapters } = await openPrefilledForm();
  act(() => adapters.network.setAirplaneMode(true));
  await pressButton("Finish audit");
  expect(screen.getByLabelText("Availability")).toHaveTextContent(/50%1 of 2 in stock/);
  expect(screen.getByLabelText("Share of shelf")).toHaveTextContent(/25%12 of 48 facings/);
});

test("an unchecked product is named, and nothing is sent", async () => {
  const { listBodies } = await openForm();
  await chooseToggleOption("Cold brew", "In stock");
  await pressButton("Finish audit");
  expect(screen.getByText("Oat bar: Choose In stock or Out.")).toBeOnTheScreen();
  expect(listBodies("POST /audits")).toEqual([]);
});

test("Rest in stock checks the products that are not marked as out", async () => {
  await openForm();
  await chooseToggleOption("Oat bar", "Out");

  await pressButton("Rest in stock");

  expect(getToggleOption("Cold brew", "In stock")).toBeChecked();
  expect(getToggleOption("Oat bar", "Out")).toBeChecked();
});

describe("a template of 100 products", () => {
  const products = Array.from({ length: 100 }, (_, index) =>
    buildProduct({ name: `Product ${index + 1}` }),
  );
  const template = { ...TEMPLATE, productIds: products.map(({ id }) => id), questions: [] };
  const openLongForm = () => openForm({ products, "audit-templates": [template] });

  test("renders only the rows near the viewport", async () => {
    await openLongForm();

    expect(screen.getByText("Product 1")).toBeOnTheScreen();
    expect(screen.queryByText("Product 100")).toBeNull();
  });

  test("is sent with the products whose rows never rendered", async () => {
    const { listBodies } = await openLongForm();

    await pressButton("All in stock");
    await fillFields({ "Total facings": "200" });
    await pressButton("Finish audit");

    expect(listBodies("POST /audits")[0].lines).toHaveLength(100);
  });
});

test("own facings above the category total are refused with the cause", async () => {
  await openPrefilledForm();
  await fillFields({ "Total facings": "11" });
  await pressButton("Finish audit");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Our products alone have 12 facings. Enter 12 or more.",
  );
});

test("lowering a product's facings clears the error of the category total", async () => {
  await openPrefilledForm();
  await fillFields({ "Total facings": "11" });
  await pressButton("Finish audit");
  await pressButton("Fewer facings of Cold brew");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("unfinished input returns with its own products after a template change", async () => {
  const app = await openForm();
  await chooseToggleOption("Oat bar", "Out");
  await pressButton("Back");
  await replaceTemplate(app, { productIds: TEMPLATE.productIds.slice(0, 1), questions: [] });
  await pressButton("Shelf audit");
  expect(getToggleOption("Oat bar", "Out")).toBeChecked();
  expect(screen.queryByText(QUESTION.text)).toBeNull();
});

test("Discard replaces unfinished input with the current template", async () => {
  const app = await openForm();
  await chooseToggleOption("Oat bar", "Out");
  await pressButton("Back");
  await replaceTemplate(app, { productIds: TEMPLATE.productIds.slice(0, 1) });
  await pressButton("Shelf audit");

  await pressButton("Discard");

  expect(screen.getByLabelText("Checked: 0 of 1")).toBeOnTheScreen();
  expect(screen.queryByText("Oat bar")).toBeNull();
});

test("a client type without a template has no Shelf audit tile", async () => {
  await renderAudits({ records: { clients: [{ ...CLIENT, type: "clinic" }] } });
  expect(screen.getByRole("button", { name: "New order" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Shelf audit" })).toBeNull();
});
