import { useState, type ReactElement } from "react";

import { OnlineFormScreen } from "@/components/forms/OnlineFormScreen";
import { ListRow, RowGroup, SelectField, TextField } from "@/components/ui";
import { useCompanyActions } from "@/hooks/company/use-company-actions";
import { useToast } from "@/hooks/feedback/use-toast";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useCompany } from "@/hooks/session/use-workspace";
import { createCompanySchema } from "@/utils/account-schemas";
import { getChangedFields } from "@/utils/changed-fields";
import { promoteCurrency, promoteTimezone, type RegionOptions } from "@/utils/regions";

interface CompanyFormProps {
  regions: RegionOptions;
  isCurrencyFixed: boolean;
}

export function CompanyForm({ regions, isCurrencyFixed }: CompanyFormProps): ReactElement {
  const { name, currency, timezone } = useCompany();
  const [defaultValues] = useState({ name, currency, timezone });
  const { updateCompany } = useCompanyActions();
  const showToast = useToast();
  const form = useOnlineForm({
    schema: createCompanySchema,
    defaultValues,
    onSubmit: async (fields) => {
      await updateCompany(getChangedFields(defaultValues, fields));
      showToast("Company details saved");
      goBack();
    },
  });
  return (
    <OnlineFormScreen title="Company details" form={form} submitLabel="Save">
      <TextField
        control={form.control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SelectField
        control={form.control}
        name="timezone"
        label="Timezone"
        options={promoteTimezone(regions.timezones, timezone)}
        searchPlaceholder="Search timezones"
        hint="Each working day ends at 23:59 in this timezone. Past records keep their dates."
      />
      {isCurrencyFixed ? (
        <RowGroup>
          <ListRow
            title={`Currency: ${currency}`}
            subtitle="Fixed, because amounts have been recorded in it."
            icon="lock-outline"
            tone="neutral"
          />
        </RowGroup>
      ) : (
        <SelectField
          control={form.control}
          name="currency"
          label="Currency"
          options={promoteCurrency(regions.currencies, currency)}
          searchPlaceholder="Search currencies"
          hint="It's fixed once money is recorded. Prices and rates aren't converted."
        />
      )}
    </OnlineFormScreen>
  );
}
