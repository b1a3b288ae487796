import { createAttendanceFormSchema } from "@/utils/attendance-form";
import { createCompanyTime } from "@/utils/company-time";

const KOLKATA_TIME = createCompanyTime([{ from: "2024-01-01T00:00:00Z", offsetMinutes: 330 }]);
const VALUES = {
  memberId: "rep",
  date: "2026-03-01",
  checkInTime: "05:00",
  checkOutTime: "17:30",
  note: "Forgot to check out",
};

function parseValues(changes, previousCheckOutAt = null) {
  const getNow = () => Date.parse("2026-03-02T06:00:00Z");
  const schema = createAttendanceFormSchema({
    companyTime: KOLKATA_TIME,
    getNow,
    previousCheckOutAt,
  });
  return schema.safeParse({ ...VALUES, ...changes });
}

test("times are read in the company's timezone", () => {
  expect(parseValues({}).data).toMatchObject({
    checkInAt: "2026-02-28T23:30:00.000Z",
    checkOutAt: "2026-03-01T12:00:00.000Z",
  });
});

test("an unchanged check-out past midnight keeps its date", () => {
  const { data } = parseValues({ checkOutTime: "00:30" }, "2026-03-01T19:00:00Z");

  expect(data.checkOutAt).toBe("2026-03-01T19:00:00.000Z");
});

test.each([
  ["a blank reason", { note: "  " }, "note", "Enter a reason."],
  [
    "a reversed range",
    { checkOutTime: "04:00" },
    "checkOutTime",
    "Check-out can't be before check-in.",
  ],
  [
    "a future check-out",
    { date: "2026-03-02" },
    "checkOutTime",
    "Check-out can't be in the future.",
  ],
])("%s is refused at its field", (_, changes, field, message) => {
  expect(parseValues(changes).error.issues).toMatchObject([{ path: [field], message }]);
});
