import type { ReactElement } from "react";

import { Settings } from "@/components/settings/Settings";

export default function SettingsScreen(): ReactElement {
  return <Settings />;
}
