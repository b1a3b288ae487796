import { buildMember } from "@/__tests__/support/records";
import { buildTeam } from "@/__tests__/support/team";
import { listPossibleManagers } from "@/utils/team";

const { admin, manager, rep } = buildTeam();

test("nobody below a member, at any depth, is offered as their manager", () => {
  const juniorManager = buildMember({ role: "manager", managerId: manager.id });
  expect(listPossibleManagers([juniorManager, manager, admin], admin.id)).toEqual([]);
});

test("reps and deactivated managers are not offered as managers", () => {
  const members = [admin, { ...manager, active: false }, rep];
  expect(listPossibleManagers(members)).toEqual([admin]);
});
