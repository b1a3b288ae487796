import type { ReactElement } from "react";

import { Banner } from "./Banner";

interface DataAgeBannerProps {
  /** The age of the stored data, such as "5 min ago". */
  age: string;
  onRetry?: () => void;
}

export function DataAgeBanner({ age, onRetry }: DataAgeBannerProps): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={`Offline. Updated ${age}`}
      action={onRetry && { label: "Retry", onPress: onRetry }}
    />
  );
}
