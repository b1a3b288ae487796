import { type CompanyTime, DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from "@/utils/company-time";

const DATE_STYLES = {
  full: { weekday: "long", day: "numeric", month: "long" },
  medium: { weekday: "short", day: "numeric", month: "short" },
  dayMonth: { day: "numeric", month: "long" },
  short: { day: "numeric", month: "short" },
  withYear: { day: "numeric", month: "long", year: "numeric" },
  shortWithYear: { day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "short" },
  shortMonth: { month: "short" },
  month: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Formatting in the phone's locale, and in the company's timezone and currency. */
export interface Formatters {
  /** `date` is a company date, `YYYY-MM-DD`. */
  formatDate(date: string, style?: DateStyle): string;
  formatTime(instant: Instant): string;
  /** `time` is `HH:mm`. */
  formatWallClockTime(time: string): string;
  formatDateTime(instant: Instant): string;
  formatNumber(value: number | string, fractionDigits?: number): string;
  /** Like `formatCount`, with the locale's digit grouping: "20,000 rows". */
  formatQuantity(count: number, singular: string): string;
  /** `percentage` is a decimal string from 0 to 100. Trailing zeros are dropped. */
  formatPercent(percentage: string): string;
  /** `amount` is a decimal string. The result is exact up to 15 significant digits. */
  formatMoney(amount: string, fractionDigits?: 0 | 2): string;
  /** A price per unit, with up to four decimal places. */
  formatRate(rate: string): string;
  formatDistance(meters: number): string;
  /** Decimal hours: "8.50 h". */
  formatHours(hours: number | string): string;
  /** Trailing zeros are dropped: "39 km", "38.2 km". */
  formatKilometers(distanceKm: number | string): string;
}

type FormatterOptions = {
  locale: string;
  uses24HourClock: boolean | null;
  currency: string;
  companyTime: CompanyTime;
};

/** Memoizes `createFormat`, because constructing an Intl formatter is slow on Hermes. */
function memoizeFormat<Key, Format>(createFormat: (key: Key) => Format): (key: Key) => Format {
  const formats = new Map<Key, Format>();
  return (key) => {
    const format = formats.get(key) ?? createFormat(key);
    formats.set(key, format);
    return format;
  };
}

export function createFormatters(options: FormatterOptions): Formatters {
  const { locale, uses24HourClock, currency, companyTime } = options;
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? "2-digit" : "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock ? "h23" : undefined,
    timeZone: "UTC",
  });
  const getDateFormat = memoizeFormat(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: "UTC" }),
  );
  const getNumberFormat = memoizeFormat(
    (digits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const trimmedFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const rateFormat = new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    maximumFractionDigits: 4,
  });
  const getMoneyFormat = memoizeFormat(
    (digits: number) =>
      new Intl.NumberFormat(locale, {
        style: "currency",
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

  /** A no-break space keeps "AM" on the line of its time. */
  function formatClock(wallClockMs: number): string {
    return timeFormat.format(wallClockMs).replace(/\s/g, "\u00A0");
  }

  const formatters: Formatters = {
    formatDate: (date, style = "dayMonth") => getDateFormat(style).format(Date.parse(date)),
    formatTime: (instant) => formatClock(companyTime.toWallClock(instant).valueOf()),
    formatWallClockTime: (time) => formatClock(Date.parse(`1970-01-01T${time}Z`)),
    formatDateTime: (instant) =>
      `${formatters.formatDate(companyTime.getDate(instant), "short")}, ${formatters.formatTime(instant)}`,
    formatNumber: (value, digits = 0) => getNumberFormat(digits).format(Number(value)),
    formatQuantity: (count, singular) =>
      `${formatters.formatNumber(count)} ${count === 1 ? singular : `${singular}s`}`,
    formatPercent: (percentage) => `${percentFormat.format(Number(percentage))}%`,
    formatMoney: (amount, digits = 2) => getMoneyFormat(digits).format(Number(amount)),
    formatRate: (rate) => rateFormat.format(Number(rate)),
    formatKilometers: (distanceKm) => `${trimmedFormat.format(Number(distanceKm))} km`,
    formatHours: (hours) => `${formatters.formatNumber(hours, 2)} h`,
    formatDistance: (meters) =>
      meters < 995
        ? `${formatters.formatNumber(Math.round(meters / 10) * 10)} m`
        : `${formatters.formatNumber(meters / 1000, 1)} km`,
  };
  return formatters;
}

/** Formats a count with its noun: "1 record", "3 records". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats whole minutes: "42 min", "2 h 42 min". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount > 0 ? `${hourCount} h ${minuteCount % 60} min` : `${minuteCount} min`;
}

/** Formats an age in its largest unit: "just now", "12 min ago", "3 h ago", "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), "day")} ago`;
}
