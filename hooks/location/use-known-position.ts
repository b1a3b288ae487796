import { useEffect, useState } from "react";

import { useAdapters } from "@/hooks/use-app-services";
import { locatePhone } from "@/services/tracking/locate";
import type { Coordinates } from "@/utils/distance";

/**
 * Takes one fix each time `isEnabled` becomes true, if location access is already granted. It never
 * prompts, and the position is neither stored nor sent.
 */
export function useKnownPosition(isEnabled = true): Coordinates | null {
  const { location, crashReporter } = useAdapters();
  const [position, setPosition] = useState<Coordinates | null>(null);
  useEffect(() => {
    let isCurrent = true;
    if (isEnabled) {
      locatePhone(location).then(
        (result) => isCurrent && "position" in result && setPosition(result.position),
        (error) => crashReporter.reportError(error),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [isEnabled, location, crashReporter]);
  return position;
}
