import type { Schemas } from "@/types/entities";
import { compareText } from "@/utils/compare";

interface RegionOption {
  value: string;
  label: string;
  description?: string;
}

export interface RegionOptions {
  currencies: RegionOption[];
  timezones: RegionOption[];
}

/** Formats an offset from UTC: "UTC", "UTC+5:30", "UTC-8". */
function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return "UTC";
  const hourCount = Math.floor(Math.abs(offsetMinutes) / 60);
  const minuteCount = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? "+" : "-"}${hourCount}${minuteCount > 0 ? `:${minuteCount}` : ""}`;
}

function toTimezoneOption(name: string, description: string): RegionOption {
  return { value: name, label: name.replaceAll("_", " "), description };
}

export function toRegionOptions({ currencies, timezones }: Schemas["Regions"]): RegionOptions {
  return {
    currencies: currencies
      .map(({ code, name }) => ({ value: code, label: `${name} (${code})` }))
      .sort((first, second) => compareText(first.label, second.label)),
    timezones: timezones.map(({ name, offsetMinutes }) =>
      toTimezoneOption(name, formatUtcOffset(offsetMinutes)),
    ),
  };
}

/** Puts the currency with `code` first, if it is listed. */
export function promoteCurrency(currencies: RegionOption[], code: string | null): RegionOption[] {
  return [
    ...currencies.filter(({ value }) => value === code),
    ...currencies.filter(({ value }) => value !== code),
  ];
}

/**
 * Puts the timezone `name` first. Phones can report an alias, such as Asia/Calcutta, that the
 * server accepts but does not list.
 */
export function promoteTimezone(timezones: RegionOption[], name: string): RegionOption[] {
  const option =
    timezones.find(({ value }) => value === name) ??
    toTimezoneOption(name, "This phone's timezone");
  return [option, ...timezones.filter(({ value }) => value !== name)];
}
