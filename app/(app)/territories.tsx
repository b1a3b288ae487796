import type { ReactElement } from "react";

import { TerritoryList } from "@/components/territories/TerritoryList";

export default function TerritoriesScreen(): ReactElement {
  return <TerritoryList />;
}
