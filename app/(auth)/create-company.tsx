import type { ReactElement } from "react";

import { CreateCompanyForm } from "@/components/auth/CreateCompanyForm";
import { FailureState, SkeletonRows, StackScreen } from "@/components/ui";
import { useRegionOptions } from "@/hooks/company/use-region-options";
import { describeError } from "@/services/api/error-messages";

export default function CreateCompanyScreen(): ReactElement {
  const { data, error, isFetching, refetch } = useRegionOptions();
  if (data) return <CreateCompanyForm {...data} />;
  return (
    <StackScreen title="Create a company">
      {isFetching ? (
        <SkeletonRows rowCount={3} />
      ) : (
        <FailureState message={describeError(error)} onRetry={() => void refetch()} />
      )}
    </StackScreen>
  );
}
