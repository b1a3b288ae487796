import type { ReactElement } from "react";

import { DataDeletion } from "@/components/data-deletion/DataDeletion";

export default function DataDeletionScreen(): ReactElement {
  return <DataDeletion />;
}
