import { isLateArrival, listMemberDays } from "@/utils/attendance-board";

const DATE = "2026-03-02";
const REP = { id: "rep", role: "rep", active: true, joinedAt: "2026-01-05T10:00:00Z" };

function createSession(checkInTime, checkOutTime, status = "closed") {
  const [checkInAt, checkOutAt] = [checkInTime, checkOutTime].map((time) => `${DATE}T${time}:00Z`);
  return { memberId: REP.id, date: DATE, checkInAt, checkOutAt, status };
}

function listDays(members, sessions = []) {
  const current = { now: Date.parse("2026-03-03T12:00:00Z"), today: "2026-03-03" };
  const getDate = (instant) => instant.slice(0, 10);
  return listMemberDays({ members, sessions, date: DATE, current, getDate });
}

test("a day's hours are the sum of its sessions", () => {
  const sessions = [createSession("09:00", "12:00"), createSession("13:00", "17:30")];

  expect(listDays([REP], sessions)).toMatchObject([{ hours: 7.5 }]);
});

test("one auto-closed session marks the whole day", () => {
  const sessions = [
    createSession("09:00", "12:00"),
    createSession("13:00", "15:00", "auto_closed"),
  ];

  expect(listDays([REP], sessions)).toMatchObject([{ status: "auto_closed" }]);
});

test("absent reps follow those who worked", () => {
  const days = listDays([{ ...REP, id: "absent" }, REP], [createSession("09:00", "17:00")]);

  expect(days.map(({ member, status }) => [member.id, status])).toEqual([
    ["rep", "closed"],
    ["absent", null],
  ]);
});

test.each([
  ["a manager", { role: "manager" }],
  ["a deactivated rep", { active: false }],
  ["a rep who joined later", { joinedAt: "2026-03-03T08:00:00Z" }],
])("%s is not absent", (_, fields) => {
  expect(listDays([{ ...REP, ...fields }])).toEqual([]);
});

test("a deactivated rep's worked day stays on the board", () => {
  expect(listDays([{ ...REP, active: false }], [createSession("09:00", "17:00")])).toHaveLength(1);
});

test.each([
  ["10:00:00", false],
  ["10:00:01", true],
])("isLateArrival for a 09:00 entry received at %s is %s", (time, expected) => {
  expect(isLateArrival(`${DATE}T09:00:00Z`, `${DATE}T${time}Z`)).toBe(expected);
});
