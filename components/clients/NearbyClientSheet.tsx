import { router } from "expo-router";
import type { ReactElement } from "react";

import { ClientPickerSheet } from "@/components/clients/ClientPickerSheet";
import { useKnownPosition } from "@/hooks/location/use-known-position";
import type { VisitStarter } from "@/hooks/visits/use-start-visit";

interface UnplannedVisitSheetProps {
  isOpen: boolean;
  onClose: () => void;
  starter: VisitStarter;
}

/** Lists the nearest clients first, and starts a visit to the chosen one. */
export function UnplannedVisitSheet({
  starter,
  ...sheetProps
}: UnplannedVisitSheetProps): ReactElement {
  const position = useKnownPosition(sheetProps.isOpen);

  function openClientForm(): void {
    sheetProps.onClose();
    router.push("/clients/new");
  }

  return (
    <ClientPickerSheet
      {...sheetProps}
      title="Who are you visiting?"
      origin={position}
      emptyAction={{ label: "Add client", onPress: openClientForm }}
      onSelect={({ id, name }) => void starter.start({ clientId: id, clientName: name })}
    />
  );
}
