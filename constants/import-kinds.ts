import type { Schemas } from "@/types/entities";

export type ImportKind = Schemas["ImportKindName"];

interface ImportKindDetails {
  /** Singular. The plural is the kind's name. */
  noun: string;
  listName: string;
  listRoute: "/all-clients" | "/products";
  requiredColumnsHint: string;
  matchingHint: string;
  /** A header and two rows, for the illustration. */
  sampleRows: readonly (readonly string[])[];
}

export const IMPORT_KINDS: Record<ImportKind, ImportKindDetails> = {
  clients: {
    noun: "client",
    listName: "Clients",
    listRoute: "/all-clients",
    requiredColumnsHint: "Only the name is required. You match the other columns next.",
    matchingHint: "A client with the same code, or the same name and address, is updated.",
    sampleRows: [
      ["Name", "Code", "Territory"],
      ["Elm Deli", "C-001", "North"],
      ["Bay Clinic", "C-002", "Harbor"],
    ],
  },
  products: {
    noun: "product",
    listName: "Catalog",
    listRoute: "/products",
    requiredColumnsHint: "SKU, name and price are required. You match the columns next.",
    matchingHint: "A product with the same SKU is updated.",
    sampleRows: [
      ["SKU", "Name", "Price"],
      ["TEA-250", "Green tea", "4.50"],
      ["OAT-1L", "Oat milk", "2.20"],
    ],
  },
};

export const MAX_IMPORT_FILE_BYTES = 10 * 1024 * 1024;

export function isImportKind(value: string): value is ImportKind {
  return Object.hasOwn(IMPORT_KINDS, value);
}
