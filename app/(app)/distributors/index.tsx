import type { ReactElement } from "react";

import { DistributorList } from "@/components/distributors/DistributorList";

export default function DistributorsScreen(): ReactElement {
  return <DistributorList />;
}
