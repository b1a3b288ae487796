import type { ReactElement } from "react";

import { CREATE_COMPANY_HEADING, CreateCompanyForm } from "@/components/auth/CreateCompanyForm";
import { HeroScreen } from "@/components/auth/HeroScreen";
import { FailureState, Skeleton } from "@/components/ui";
import { radius, sizes } from "@/constants/theme";
import { useRegionOptions } from "@/hooks/company/use-region-options";
import { describeError } from "@/services/api/error-messages";

export default function CreateCompanyScreen(): ReactElement {
  const { data, error, isFetching, refetch } = useRegionOptions();
  if (data) return <CreateCompanyForm {...data} />;
  return (
    <HeroScreen step={CREATE_COMPANY_HEADING}>
      {isFetching ? (
        ["name", "currency", "timezone"].map((field) => (
          <Skeleton key={field} height={sizes.control} borderRadius={radius.input} />
        ))
      ) : (
        <FailureState
          title="Couldn't load the currencies"
          message={describeError(error)}
          onRetry={() => void refetch()}
        />
      )}
    </HeroScreen>
  );
}
