import { filterByDuty, listLiveReps, pickNewerPosition } from "@/utils/live-team";

const NOW = Date.parse("2026-03-02T12:00:00Z");
const REP = { id: "rep", role: "rep" };
const MANAGER = { id: "manager", role: "manager" };

function getMemberIds(reps) {
  return reps.map(({ member }) => member.id);
}

test("pickNewerPosition compares instants, not their text", () => {
  const current = { at: "2026-03-02T12:00:00.500Z" };

  expect(pickNewerPosition(current, { at: "2026-03-02T12:00:00Z" })).toBe(current);
});

test("a manager is not listed while off duty", () => {
  expect(getMemberIds(listLiveReps([REP, MANAGER], [], NOW))).toEqual(["rep"]);
});

test("a manager is listed while checked in", () => {
  const positions = [{ memberId: "manager", at: "2026-03-02T12:00:00Z" }];

  expect(getMemberIds(listLiveReps([MANAGER], positions, NOW))).toEqual(["manager"]);
});

test("no recent update covers stale and old positions", () => {
  const members = ["fresh", "stale", "old", "off"].map((id) => ({ ...REP, id }));
  const positions = [
    { memberId: "fresh", at: "2026-03-02T11:59:00Z" },
    { memberId: "stale", at: "2026-03-02T11:50:00Z" },
    { memberId: "old", at: "2026-03-02T10:00:00Z" },
  ];

  const reps = filterByDuty(listLiveReps(members, positions, NOW), "noRecentUpdate");

  expect(getMemberIds(reps)).toEqual(["stale", "old"]);
});
