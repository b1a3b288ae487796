import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { PickerField, type ClearableFieldProps } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";

import type { ClientPickerOptions } from "./ClientPickerList";
import { ClientPickerSheet } from "./ClientPickerSheet";

interface ClientFieldProps<Values extends FieldValues, Output>
  extends ClearableFieldProps<Values, Output>, ClientPickerOptions {
  placeholder?: string;
}

/** A form field whose value is a client's id, or null. */
export function ClientField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  placeholder = "Choose a client",
  isClearable,
  ...options
}: ClientFieldProps<Values, Output>): ReactElement {
  const { recordsById } = useRecords("clients");
  return (
    <PickerField
      {...{ control, name, label, hint, placeholder, isClearable }}
      icon="chevron-down"
      formatValue={(id) =>
        id ? (recordsById.get(id)?.name ?? "Another territory's client") : undefined
      }
      renderSheet={({ value, onSelect, ...sheetProps }) => (
        <ClientPickerSheet
          {...options}
          {...sheetProps}
          clientId={value}
          onSelect={(client) => onSelect(client.id)}
        />
      )}
    />
  );
}
