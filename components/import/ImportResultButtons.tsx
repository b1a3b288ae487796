import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/components/ui";
import { IMPORT_KINDS, type ImportKind } from "@/constants/import-kinds";
import { useSetupProgress } from "@/hooks/setup/use-setup-progress";

/** Leads to the imported list and, while the company's set-up has open steps, back to those. */
export function ImportResultButtons({ kind }: { kind: ImportKind }): ReactElement {
  const { counts } = useSetupProgress();
  // This import's own step is left out, because its records may still be downloading.
  const hasOtherOpenSteps = Object.entries(counts).some(
    ([step, count]) => step !== kind && count === 0,
  );
  return (
    <ButtonRow>
      <Button
        label={`View ${kind}`}
        variant={hasOtherOpenSteps ? "secondary" : "primary"}
        onPress={() => router.dismissTo(IMPORT_KINDS[kind].listRoute)}
      />
      {hasOtherOpenSteps && (
        <Button label="Continue setup" onPress={() => router.dismissTo("/setup")} />
      )}
    </ButtonRow>
  );
}
