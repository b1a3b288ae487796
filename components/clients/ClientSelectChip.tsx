import { useState, type ReactElement } from "react";

import { FilterChip } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";

import { ClientPickerSheet } from "./ClientPickerSheet";

interface ClientSelectChipProps {
  /** Null filters no client out. */
  clientId: string | null;
  onChange: (clientId: string | null) => void;
}

/** Opens the client picker or, while a client is chosen, clears the choice. */
export function ClientSelectChip({ clientId, onChange }: ClientSelectChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const client = useRecords("clients").recordsById.get(clientId ?? "");
  return (
    <>
      {clientId === null ? (
        <FilterChip hasDropdown label="Any client" onPress={() => setIsOpen(true)} />
      ) : (
        <FilterChip
          isSelected
          icon="close"
          label={client?.name ?? "Client"}
          onPress={() => onChange(null)}
        />
      )}
      <ClientPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Client"
        onSelect={({ id }) => onChange(id)}
      />
    </>
  );
}
