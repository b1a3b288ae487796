import type { ReactElement } from "react";

import { MileageRatesForm } from "@/components/settings/MileageRatesForm";

export default function MileageRatesScreen(): ReactElement {
  return <MileageRatesForm />;
}
