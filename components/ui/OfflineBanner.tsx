import type { ReactElement } from "react";

import { Banner } from "./Banner";

interface OfflineBannerProps {
  /** The age of the stored data, such as "5 min ago". */
  age: string;
  onRetry?: () => void;
}

export function OfflineBanner({ age, onRetry }: OfflineBannerProps): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={`Offline. Updated ${age}`}
      action={onRetry && { label: "Retry", onPress: onRetry }}
    />
  );
}
