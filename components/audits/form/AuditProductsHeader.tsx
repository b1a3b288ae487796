import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { SectionHeader } from "@/components/ui";
import type { AuditFields, AuditFormValues } from "@/utils/audit-form";

interface AuditProductsHeaderProps {
  form: UseFormReturn<AuditFormValues, unknown, AuditFields>;
}

/** Offers to mark every unchecked product as in stock, so that only the missing ones need a tap. */
export function AuditProductsHeader({ form }: AuditProductsHeaderProps): ReactElement {
  const lines = useWatch({ control: form.control, name: "lines" });
  const uncheckedCount = lines.filter(({ inStock }) => inStock === null).length;

  function markUncheckedInStock(): void {
    const checkedLines = lines.map((line) => ({ ...line, inStock: line.inStock ?? true }));
    form.setValue("lines", checkedLines);
    form.clearErrors(lines.map((_, index) => `lines.${index}.inStock` as const));
  }

  const label = uncheckedCount === lines.length ? "All in stock" : "Rest in stock";
  return (
    <SectionHeader
      title="Products"
      action={uncheckedCount > 0 ? { label, onPress: markUncheckedInStock } : undefined}
    />
  );
}
