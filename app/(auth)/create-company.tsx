import type { ReactElement } from "react";

import { CreateCompanyForm } from "@/components/auth/CreateCompanyForm";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRegionOptions } from "@/hooks/company/use-region-options";

export default function CreateCompanyScreen(): ReactElement {
  const { data, error, isFetching, refetch } = useRegionOptions();
  if (data) return <CreateCompanyForm {...data} />;
  return (
    <RecordPlaceholder
      title="Create a company"
      error={isFetching ? null : error}
      refresh={refetch}
    />
  );
}
