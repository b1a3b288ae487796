import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { CompanyForm } from "@/components/settings/CompanyForm";
import { useCurrencyStatus } from "@/hooks/company/use-currency-status";
import { useRegionOptions } from "@/hooks/company/use-region-options";

export default function CompanyDetailsScreen(): ReactElement {
  const regions = useRegionOptions();
  const currencyStatus = useCurrencyStatus();
  if (regions.data && currencyStatus.data) {
    return <CompanyForm regions={regions.data} isCurrencyFixed={currencyStatus.data.isFixed} />;
  }
  return (
    <RecordPlaceholder
      title="Company details"
      subject="the company details"
      error={regions.error ?? currencyStatus.error}
      refresh={() => void Promise.all([regions.refetch(), currencyStatus.refetch()])}
    />
  );
}
