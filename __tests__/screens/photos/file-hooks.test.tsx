import { useLocales } from "expo-localization";
import { screen } from "expo-router/testing-library";
import { useState } from "react";

import { renderInWorkspace } from "@/__tests__/support/render-in-workspace";
import { pressButton } from "@/__tests__/support/user-actions";
import { AppText, Button } from "@/components/ui";
import { useCsvExport } from "@/hooks/files/use-csv-export";
import { useDocumentUpload } from "@/hooks/files/use-document-upload";
import { useSharePdf } from "@/hooks/files/use-share-pdf";
import { html } from "@/utils/html";

jest.mock("expo-localization", () => ({
  useLocales: jest.fn(() => [{ languageTag: "en-US", decimalSeparator: "." }]),
  useCalendars: () => [{ uses24hourClock: true }],
}));

const CSV_REQUEST = { name: "Clients", path: "/clients/export", query: { q: "a&b", type: null } };

function FileActions() {
  const { exportCsv } = useCsvExport();
  const { sharePdf } = useSharePdf();
  const { pickSpreadsheet, uploadDocument, progress } = useDocumentUpload();
  const [result, setResult] = useState(null);
  const importFile = async () =>
    setResult(await uploadDocument("/imports", await pickSpreadsheet()));
  return (
    <>
      <Button label="Export" onPress={() => exportCsv(CSV_REQUEST)} />
      <Button
        label="Share"
        onPress={() => sharePdf({ name: "Order", body: html`<h1>Order</h1>` })}
      />
      <Button label="Import" onPress={importFile} />
      <AppText>{`${result?.rowCount} rows, progress ${progress}`}</AppText>
    </>
  );
}

test.each([
  [",", "q=a%26b&decimalComma=true"],
  [".", "q=a%26b&decimalComma=false"],
])("with the decimal separator %s, the export's query is %s", async (decimalSeparator, query) => {
  useLocales.mockReturnValue([{ languageTag: "en-US", decimalSeparator }]);
  const { server } = await renderInWorkspace(FileActions);

  await pressButton("Export");

  expect(String(server.listRequests("GET /clients/export")[0].query)).toBe(query);
});

test("an export without a connection says so", async () => {
  const { server } = await renderInWorkspace(FileActions);
  server.injectFault("GET /clients/export", { type: "dropRequest" });

  await pressButton("Export");

  expect(screen.getByText(/Can't reach Fieldround/)).toBeOnTheScreen();
});

test("a PDF is handed to the share sheet", async () => {
  const { adapters } = await renderInWorkspace(FileActions);

  await pressButton("Share");

  expect(adapters.sharing.state.getState().files).toMatchObject([{ name: "Order.pdf" }]);
});

test("a picked document is uploaded with progress", async () => {
  const handlers = { "POST /imports": { rowCount: 1 } };
  const { adapters } = await renderInWorkspace(FileActions, { handlers });
  const document = { name: "clients.csv", mimeType: "text/csv", content: "Name\nMaple" };
  adapters.documentPicker.state.setState({ document });

  await pressButton("Import");

  expect(screen.getByText("1 rows, progress 1")).toBeOnTheScreen();
});
