import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";

/** Marks a position that the phone reported as set by another app, not by GPS. */
export function MockLocationChip(): ReactElement {
  return <StatusChip label="Mock location" tone="danger" icon="map-marker-alert-outline" />;
}
