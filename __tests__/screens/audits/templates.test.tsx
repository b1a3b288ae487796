import { screen } from "expo-router/testing-library";

import { buildMember } from "@/__tests__/support/records";
import { renderApp } from "@/__tests__/support/render-app";
import { QUESTION, renderAudits, TEMPLATE } from "@/__tests__/support/render-audits";
import { COLD_BREW, OAT_BAR } from "@/__tests__/support/render-orders";
import {
  chooseOption,
  fillFields,
  pressButton,
  pressElement,
} from "@/__tests__/support/user-actions";

async function openTemplate(name) {
  const app = await renderAudits({
    route: "/audit-templates",
    member: buildMember({ role: "admin" }),
  });
  await pressButton(name);
  return app;
}

test("an admin creates a template with a product and a photo question", async () => {
  const { listBodies } = await openTemplate(/Clinic/);
  await pressButton("Choose products");
  await pressElement(screen.getByRole("checkbox", { name: /Oat bar/ }));
  await pressButton("Done (1)");
  await pressButton("Add question");
  await fillFields({ "Question 1": "The counter" });
  await chooseOption("Photo");
  await pressButton("Save template");
  const questions = [{ text: "The counter", kind: "photo" }];
  expect(listBodies("POST /audit-templates")).toMatchObject([
    { clientType: "clinic", productIds: [OAT_BAR.id], questions },
  ]);
  expect(screen.getByText("1 product · 1 question")).toBeOnTheScreen();
});

test("moving a product changes the order and keeps the questions", async () => {
  const { listBodies } = await openTemplate(/Retailer/);
  await pressButton("Move Oat bar up");
  await pressButton("Save template");
  expect(listBodies(`PATCH /audit-templates/${TEMPLATE.id}`)).toEqual([
    { productIds: [OAT_BAR.id, COLD_BREW.id], questions: [QUESTION] },
  ]);
});

test("a template without products is refused", async () => {
  await openTemplate(/Clinic/);
  await pressButton("Save template");
  expect(screen.getByRole("alert")).toHaveTextContent("Choose at least one product.");
});

test("a repeated question is refused", async () => {
  await openTemplate(/Retailer/);
  await pressButton("Add question");
  await fillFields({ "Question 2": QUESTION.text });
  await pressButton("Save template");
  expect(screen.getByRole("alert")).toHaveTextContent("You already ask this.");
});

test("a deleted template leaves its client type without one", async () => {
  await openTemplate(/Retailer/);
  await pressButton("Delete template");
  await pressButton("Delete");
  expect(screen.getAllByText("No template yet")).toHaveLength(4);
});

test("a template leads to the catalog while that is empty", async () => {
  await renderApp({ role: "admin", route: "/audit-templates/retailer" });
  await pressButton("Your catalog has no products yet");
  expect(screen).toHavePathname("/products");
});
