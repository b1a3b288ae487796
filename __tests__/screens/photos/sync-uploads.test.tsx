import { screen } from "expo-router/testing-library";
import { act } from "react";

import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";

async function saveExpenseWithReceipt(uploadFault) {
  const { server, adapters, services } = await renderApp({ route: "/sync" });
  const { photos, outbox } = services.session.workspace;
  server.injectFault("POST /media", uploadFault);
  await act(async () => {
    const [uri] = await adapters.camera.takePhoto();
    const record = { id: crypto.randomUUID(), receiptUrl: await photos.addPhoto(uri) };
    const label = { title: "Lunch", correctionRoute: `/expenses/${record.id}/edit` };
    await outbox.create({ entity: "expenses", payload: record, record, label });
  });
  await advanceAppTime();
}

test("a record with a waiting photo is listed once", async () => {
  await saveExpenseWithReceipt({ type: "delay", delayMs: 60_000 });

  expect(screen.getAllByText("Lunch")).toHaveLength(1);
});

test("a failed upload is listed with its cause", async () => {
  await saveExpenseWithReceipt({ type: "refuse", status: 422, code: "image_invalid" });

  expect(screen.getByText("Photo upload")).toBeOnTheScreen();
  expect(screen.getByText(/isn't a photo that Fieldround can read/)).toBeOnTheScreen();
});

test("a refused upload offers to correct its record", async () => {
  await saveExpenseWithReceipt({ type: "refuse", status: 422, code: "image_invalid" });

  expect(screen.getByRole("button", { name: "Correct" })).toBeOnTheScreen();
});
