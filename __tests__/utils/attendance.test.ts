import { calculateHours, findOpenSession } from "@/utils/attendance";

const TODAY = "2027-03-02";
const YESTERDAY = "2027-03-01";

function buildSession(start, end, date = TODAY) {
  return { date, checkInAt: `${date}T${start}Z`, checkOutAt: end && `${date}T${end}Z` };
}

describe("calculateHours", () => {
  const current = { today: TODAY, now: Date.parse(`${TODAY}T11:30Z`) };

  test("09:00 to 17:30 is 8.5", () => {
    expect(calculateHours([buildSession("09:00", "17:30")])).toBe(8.5);
  });

  test("sums before rounding: three sessions of 7 h 20 min are 22", () => {
    const sessions = [
      buildSession("00:00", "07:20"),
      buildSession("08:00", "15:20"),
      buildSession("16:00", "23:20"),
    ];

    expect(calculateHours(sessions)).toBe(22);
  });

  test("rounds half up: 1 h 18 s is 1.01", () => {
    expect(calculateHours([buildSession("09:00:00", "10:00:18")])).toBe(1.01);
  });

  test("counts overlapping time once", () => {
    const sessions = [
      buildSession("11:00", "14:00"),
      buildSession("09:00", "12:00"),
      buildSession("09:30", "10:00"),
    ];

    expect(calculateHours(sessions)).toBe(5);
  });

  test("counts today's open session up to now", () => {
    expect(calculateHours([buildSession("09:00", null)], current)).toBe(2.5);
  });

  test("does not count a session left open yesterday", () => {
    expect(calculateHours([buildSession("09:00", null, YESTERDAY)], current)).toBe(0);
  });
});

describe("findOpenSession", () => {
  test("returns today's session without a check-out", () => {
    const openSession = buildSession("13:00", null);

    expect(findOpenSession([buildSession("09:00", "12:00"), openSession], TODAY)).toBe(openSession);
  });

  test("ignores a session left open yesterday", () => {
    expect(findOpenSession([buildSession("09:00", null, YESTERDAY)], TODAY)).toBeUndefined();
  });
});
