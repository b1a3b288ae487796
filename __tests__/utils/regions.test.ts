import { promoteCurrency, promoteTimezone, toRegionOptions } from "@/utils/regions";

const { timezones } = toRegionOptions({
  currencies: [],
  timezones: [
    { name: "America/St_Johns", offsetMinutes: -210 },
    { name: "Asia/Kathmandu", offsetMinutes: 345 },
    { name: "Europe/Paris", offsetMinutes: 60 },
  ],
});

test("each timezone shows its offset, with minutes only where it has some", () => {
  expect(timezones.map(({ description }) => description)).toEqual([
    "UTC-3:30",
    "UTC+5:45",
    "UTC+1",
  ]);
});

test("the phone's timezone moves to the top and is listed once", () => {
  const values = promoteTimezone(timezones, "Europe/Paris").map(({ value }) => value);
  expect(values).toEqual(["Europe/Paris", "America/St_Johns", "Asia/Kathmandu"]);
});

test("an alias that the server does not list is still offered", () => {
  expect(promoteTimezone(timezones, "Asia/Calcutta")[0].value).toBe("Asia/Calcutta");
});

test("currencies are in order of name, after the promoted one", () => {
  const { currencies } = toRegionOptions({
    currencies: [
      { code: "AED", name: "United Arab Emirates Dirham" },
      { code: "EUR", name: "Euro" },
      { code: "USD", name: "US Dollar" },
    ],
    timezones: [],
  });
  const values = promoteCurrency(currencies, "USD").map(({ value }) => value);
  expect(values).toEqual(["USD", "EUR", "AED"]);
});
