import type { ReactElement } from "react";

import { LiveMap } from "@/components/live-map/LiveMap";

export default function LiveMapScreen(): ReactElement {
  return <LiveMap />;
}
