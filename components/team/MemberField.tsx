import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { type FieldProps, SelectField } from "@/components/ui";
import { useMemberOptions } from "@/hooks/team/use-member-options";

/** Holds the id of one of the active members in scope. */
export function MemberField<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output>,
): ReactElement {
  const options = useMemberOptions();
  return (
    <SelectField
      {...fieldProps}
      placeholder="Choose a rep"
      searchPlaceholder="Search by name"
      options={options}
    />
  );
}
