import { useState } from "react";

import { useToast } from "@/hooks/feedback/use-toast";
import { type LocationRequest, useLocationRequest } from "@/hooks/location/use-location-request";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { describeError } from "@/services/api/error-messages";

interface CheckIn {
  /** Resolves to true when the member is checked in, and to false after a cancel or an error. */
  checkIn(): Promise<boolean>;
  isCheckingIn: boolean;
  /** Pass this to a `CheckInSheet` on the same screen. */
  locationRequest: LocationRequest;
}

export function useCheckIn(): CheckIn {
  const { attendance } = useWorkspace();
  const { notifications, crashReporter } = useAdapters();
  const locationRequest = useLocationRequest();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  async function checkIn(): Promise<boolean> {
    const position = await locationRequest.requestPosition();
    if (!position) return false;
    setIsSaving(true);
    // The tracking notice needs this permission, but a refusal does not prevent the check-in.
    await notifications.requestPermission().catch((error) => crashReporter.reportError(error));
    try {
      await attendance.checkIn(position);
      showToast("You're checked in");
      return true;
    } catch (error) {
      showToast(describeError(error), { tone: "error" });
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  return { checkIn, isCheckingIn: isSaving || locationRequest.isLocating, locationRequest };
}
