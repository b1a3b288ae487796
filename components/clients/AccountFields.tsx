import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { DecimalField } from "@/components/ui";
import { useCompany } from "@/hooks/session/use-workspace";
import type { ClientFields, ClientFormValues } from "@/utils/client-form";

interface AccountFieldsProps {
  control: Control<ClientFormValues, unknown, ClientFields>;
}

export function AccountFields({ control }: AccountFieldsProps): ReactElement {
  const { currency } = useCompany();
  return (
    <>
      <DecimalField
        control={control}
        name="openingBalance"
        label="Opening balance"
        placeholder="Optional"
        hint="What the client owed before you started with Fieldround."
        unit={currency}
      />
      <DecimalField
        control={control}
        name="creditLimit"
        label="Credit limit"
        placeholder="No limit"
        hint="An order that goes over it shows a warning, and can still be placed."
        unit={currency}
      />
    </>
  );
}
