import path from "node:path";

import type { Page } from "@playwright/test";

const SAMPLE_DIRECTORY = path.join(__dirname, "..", "..", "docs", "samples");

/** The name of a file in docs/samples, or the text of a CSV file. */
type ImportSource = { sampleName: string } | { text: string };

export async function chooseImportFile(page: Page, source: ImportSource): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (
    await chooser
  ).setFiles(
    "text" in source
      ? { name: "list.csv", mimeType: "text/csv", buffer: Buffer.from(source.text) }
      : path.join(SAMPLE_DIRECTORY, source.sampleName),
  );
  await page.getByText("Match the columns").waitFor();
}

export async function previewImportFile(page: Page, source: ImportSource): Promise<void> {
  await chooseImportFile(page, source);
  await page.getByRole("button", { name: "Preview import" }).click();
}
