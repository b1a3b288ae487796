import { QueryClientProvider } from "@tanstack/react-query";
import { useCalendars, useLocales } from "expo-localization";
import { type ReactElement, type ReactNode, useMemo } from "react";

import { useCompany, WorkspaceContext } from "@/hooks/session/use-workspace";
import { CompanyLocaleContext } from "@/hooks/use-company-time";
import type { Workspace } from "@/services/workspace";
import { createCompanyTime } from "@/utils/company-time";
import { createFormatters } from "@/utils/formatters";

function CompanyLocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { currency, utcOffsets } = useCompany();
  const [{ languageTag: locale }] = useLocales();
  const [{ uses24hourClock: uses24HourClock }] = useCalendars();
  const companyLocale = useMemo(() => {
    const companyTime = createCompanyTime(utcOffsets);
    const formatters = createFormatters({ locale, uses24HourClock, currency, companyTime });
    return { companyTime, formatters };
  }, [currency, locale, uses24HourClock, utcOffsets]);
  return <CompanyLocaleContext value={companyLocale}>{children}</CompanyLocaleContext>;
}

type Props = { workspace: Workspace; children: ReactNode };

/** Wraps every signed-in screen and sheet. */
export function WorkspaceProvider({ workspace, children }: Props): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.teamCache.queryClient}>
        <CompanyLocaleProvider>{children}</CompanyLocaleProvider>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
