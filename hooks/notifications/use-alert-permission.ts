import { useEffect, useState } from "react";

import { useAppServices } from "@/hooks/use-app-services";

interface AlertPermission {
  /** Null until it has been read. */
  isGranted: boolean | null;
  /** True once a request from this screen has been refused. */
  isRefused: boolean;
  requestPermission(): void;
}

export function useAlertPermission(): AlertPermission {
  const { adapters, deviceStatus } = useAppServices();
  const { notifications, crashReporter } = adapters;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    function readPermission(): void {
      notifications.hasPermission().then(setIsGranted, (error) => crashReporter.reportError(error));
    }
    readPermission();
    // A return from the phone's settings changes the device status.
    return deviceStatus.subscribe(readPermission);
  }, [notifications, crashReporter, deviceStatus]);

  function requestPermission(): void {
    notifications.requestPermission().then(
      (result) => {
        setIsGranted(result);
        setIsRefused(!result);
      },
      (error) => crashReporter.reportError(error),
    );
  }

  return { isGranted, isRefused, requestPermission };
}
