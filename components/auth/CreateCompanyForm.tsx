import { useCalendars, useLocales } from "expo-localization";
import type { ReactElement } from "react";

import { Card, SelectField, StackScreen, TextField, type Option } from "@/components/ui";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { createCompanySchema } from "@/utils/account-schemas";
import type { RegionOptions } from "@/utils/regions";

import { FormIntro } from "./FormIntro";
import { OnlineSubmit } from "./OnlineSubmit";

/** Returns `value` if the server offers it, or else "", which makes the user choose. */
function findOffered(options: readonly Option[], value: string | null): string {
  return options.find((option) => option.value === value)?.value ?? "";
}

export function CreateCompanyForm({ currencies, timezones }: RegionOptions): ReactElement {
  const [{ currencyCode }] = useLocales();
  const [{ timeZone }] = useCalendars();
  const form = useOnlineForm({
    schema: createCompanySchema,
    defaultValues: {
      name: "",
      currency: findOffered(currencies, currencyCode),
      timezone: findOffered(timezones, timeZone),
    },
    onSubmit: useAccountActions().createCompany,
  });
  return (
    <StackScreen
      title="Create a company"
      footer={<OnlineSubmit label="Create company" form={form} />}
    >
      <Card>
        <FormIntro
          icon="domain"
          title="Your company"
          message="You'll be its admin, with a code to invite your reps."
        />
        <TextField
          control={form.control}
          name="name"
          label="Company name"
          autoComplete="organization"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <SelectField
          control={form.control}
          name="currency"
          label="Currency"
          options={currencies}
          searchPlaceholder="Search currencies"
          hint="For prices, orders and expenses."
        />
        <SelectField
          control={form.control}
          name="timezone"
          label="Timezone"
          options={timezones}
          searchPlaceholder="Search timezones"
          hint="Each working day ends at 23:59 in this timezone."
        />
      </Card>
    </StackScreen>
  );
}
