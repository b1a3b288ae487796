import type { ReactElement } from "react";

import { TeamDirectory } from "@/components/team/TeamDirectory";

export default function TeamScreen(): ReactElement {
  return <TeamDirectory />;
}
