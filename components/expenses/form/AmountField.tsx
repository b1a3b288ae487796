import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { DecimalField } from "@/components/ui";
import type { ExpenseFormHandle } from "@/hooks/expenses/use-expense-form";
import { useMileageSuggestion } from "@/hooks/expenses/use-mileage-suggestion";
import { useCompany } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";

export function AmountField({ form }: { form: ExpenseFormHandle }): ReactElement {
  const { control, setValue } = form;
  const { currency } = useCompany();
  const { formatKilometers, formatMoney, formatRate } = useFormatters();
  const amount = useWatch({ control, name: "amount" });
  const suggestion = useMileageSuggestion(form);
  const suggestionProps = suggestion && {
    hint: `Company rate: ${formatKilometers(suggestion.distanceKm)} × ${formatRate(suggestion.ratePerKm)} = ${formatMoney(suggestion.amount)}`,
    labelAction:
      amount === suggestion.amount
        ? undefined
        : {
            label: `Use ${formatMoney(suggestion.amount)}`,
            onPress: () => setValue("amount", suggestion.amount, { shouldValidate: true }),
          },
  };
  return (
    <DecimalField
      control={control}
      name="amount"
      label="Amount"
      unit={currency}
      {...suggestionProps}
    />
  );
}
