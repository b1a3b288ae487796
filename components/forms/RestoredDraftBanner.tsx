import type { ReactElement } from "react";

import { Banner } from "@/components/ui";

interface RestoredDraftBannerProps {
  draftForm: { isDraftRestored: boolean; discardDraft(): void };
}

/** Tells restored edits from saved values. Renders nothing for a form that opened without any. */
export function RestoredDraftBanner({ draftForm }: RestoredDraftBannerProps): ReactElement | null {
  if (!draftForm.isDraftRestored) return null;
  return (
    <Banner
      icon="history"
      message="Your unsaved changes are still here"
      action={{ label: "Discard", onPress: draftForm.discardDraft }}
    />
  );
}
