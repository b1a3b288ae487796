import { router } from "expo-router";
import type { ReactElement } from "react";

import { useKnownPosition } from "@/hooks/location/use-known-position";
import type { Client } from "@/types/entities";

import { ClientPickerSheet } from "./ClientPickerSheet";

interface NearbyClientSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  onSelect: (client: Client) => void;
}

/** Lists the nearest clients first, and offers to add one when none matches. */
export function NearbyClientSheet(sheetProps: NearbyClientSheetProps): ReactElement {
  const position = useKnownPosition(sheetProps.isOpen);

  function openClientForm(): void {
    sheetProps.onClose();
    router.push("/clients/new");
  }

  return (
    <ClientPickerSheet
      {...sheetProps}
      origin={position}
      emptyAction={{ label: "Add client", onPress: openClientForm }}
    />
  );
}
