import type { ReactElement } from "react";

import { Catalog } from "@/components/products/Catalog";

export default function CatalogScreen(): ReactElement {
  return <Catalog />;
}
