import { useCalendars } from "expo-localization";
import type { ReactElement } from "react";

import { DiscardPrompt } from "@/components/forms/DiscardPrompt";
import { SelectField, TextField } from "@/components/ui";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { useAdapters } from "@/hooks/use-app-services";
import { createCompanySchema } from "@/utils/account-schemas";
import { promoteCurrency, promoteTimezone, type RegionOptions } from "@/utils/regions";

import { AuthFormScreen } from "./AuthFormScreen";

export const CREATE_COMPANY_HEADING = {
  title: "Create a company",
  message: "You'll be its admin, with a code to invite your reps.",
};

export function CreateCompanyForm({ currencies, timezones }: RegionOptions): ReactElement {
  const currencyCode = useAdapters().getCurrencyCode();
  const [{ timeZone }] = useCalendars();
  const form = useOnlineForm({
    schema: createCompanySchema,
    defaultValues: {
      name: "",
      currency: currencies.find(({ value }) => value === currencyCode)?.value ?? "",
      timezone: timeZone ?? "",
    },
    onSubmit: useAccountActions().createCompany,
  });
  return (
    <AuthFormScreen {...CREATE_COMPANY_HEADING} form={form} submitLabel="Create company">
      <TextField
        control={form.control}
        name="name"
        label="Company name"
        icon="domain"
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SelectField
        control={form.control}
        name="currency"
        label="Currency"
        options={promoteCurrency(currencies, currencyCode)}
        searchPlaceholder="Search currencies"
        hint="For prices, orders and expenses."
      />
      <SelectField
        control={form.control}
        name="timezone"
        label="Timezone"
        options={timeZone ? promoteTimezone(timezones, timeZone) : timezones}
        searchPlaceholder="Search timezones"
        hint="Each working day ends at 23:59 in this timezone."
      />
      <DiscardPrompt hasUnsavedEdits={form.hasUnsavedEdits} />
    </AuthFormScreen>
  );
}
