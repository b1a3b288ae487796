import type { ReactElement } from "react";

import { DeletionQueue } from "@/components/data-deletion/DeletionQueue";

export default function DeletionRequestsScreen(): ReactElement {
  return <DeletionQueue />;
}
