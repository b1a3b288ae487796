import type { ReactElement } from "react";

import { PendingScreen } from "@/components/navigation/PendingScreen";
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
    <PendingScreen
      title="Company details"
      error={regions.error ?? currencyStatus.error}
      onRetry={() => void Promise.all([regions.refetch(), currencyStatus.refetch()])}
    />
  );
}
