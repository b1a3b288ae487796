import { chooseImportFile, previewImportFile } from "../support/import";
import type { Screen } from "./screens";

export const IMPORT_SCREENS: Screen[] = [
  {
    route: "/all-clients",
    name: "import-menu",
    prepare: ({ page }) => page.getByRole("button", { name: "Import or export" }).click(),
  },
  { route: "/import/clients" },
  {
    route: "/import/clients",
    name: "import-columns",
    prepare: ({ page }) =>
      chooseImportFile(page, { sampleName: "clients-title-and-empty-rows.csv" }),
  },
  {
    route: "/import/clients",
    name: "import-review",
    prepare: ({ page }) => previewImportFile(page, { sampleName: "clients.xlsx" }),
  },
  {
    route: "/import/products",
    name: "import-refusals",
    prepare: ({ page }) => previewImportFile(page, { sampleName: "products-refused.csv" }),
  },
];
