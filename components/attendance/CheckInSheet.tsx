import type { ReactElement } from "react";

import { LocationSheet } from "@/components/location/LocationSheet";
import type { LocationRequest } from "@/hooks/location/use-location-request";

export function CheckInSheet({ request }: { request: LocationRequest }): ReactElement {
  return <LocationSheet request={request} reason="Attendance needs your location." />;
}
