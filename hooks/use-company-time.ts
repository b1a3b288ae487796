import { createContext, use, useEffect, useState } from "react";

import { useAppServices } from "@/hooks/use-app-services";
import type { CompanyTime } from "@/utils/company-time";
import type { Formatters } from "@/utils/formatters";

const DEFAULT_TICK_MS = 15_000;

type CompanyLocale = { companyTime: CompanyTime; formatters: Formatters };

export const CompanyLocaleContext = createContext<CompanyLocale | null>(null);

function useCompanyLocale(): CompanyLocale {
  const companyLocale = use(CompanyLocaleContext);
  if (!companyLocale) throw new Error("useCompanyLocale requires a WorkspaceProvider");
  return companyLocale;
}

export function useCompanyTime(): CompanyTime {
  return useCompanyLocale().companyTime;
}

export function useFormatters(): Formatters {
  return useCompanyLocale().formatters;
}

/** Returns `select` of the corrected time, and renders again only when that value changes. */
function useClockValue<T>(select: (nowMs: number) => T, tickMs: number): T {
  const { clock, deviceStatus } = useAppServices();
  const [value, setValue] = useState(() => select(clock.now()));
  useEffect(() => {
    const tick = (): void => setValue(select(clock.now()));
    const timer = setInterval(tick, tickMs);
    const unsubscribe = deviceStatus.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, deviceStatus, select, tickMs]);
  return value;
}

/** The corrected time in milliseconds, renewed every `tickMs` and on return to the foreground. */
export function useNow(tickMs = DEFAULT_TICK_MS): number {
  return useClockValue(Number, tickMs);
}

/** The company's current date, `YYYY-MM-DD`. */
export function useToday(): string {
  return useClockValue(useCompanyTime().getDate, DEFAULT_TICK_MS);
}
