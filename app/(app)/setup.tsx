import type { ReactElement } from "react";

import { SetupChecklist } from "@/components/setup/SetupChecklist";

export default function SetupScreen(): ReactElement {
  return <SetupChecklist />;
}
