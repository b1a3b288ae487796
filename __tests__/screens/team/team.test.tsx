import { screen } from "expo-router/testing-library";

import { buildMember } from "@/__tests__/support/records";
import { renderApp } from "@/__tests__/support/render-app";
import { buildInvitation, buildTeam } from "@/__tests__/support/team";
import {
  chooseOption,
  fillFields,
  pressButton,
  pressElement,
} from "@/__tests__/support/user-actions";

const { admin, manager, rep } = buildTeam();

function renderTeam(route, { members = [], invitations = [] } = {}) {
  const records = { members: [manager, rep, ...members], invitations };
  return renderApp({ route, member: admin, records });
}

test("a manager cannot open Team", async () => {
  await renderApp({ route: "/team", role: "manager" });
  expect(screen).not.toHavePathname("/team");
});

test("the search ignores case and accents", async () => {
  await renderTeam("/team");
  await fillFields({ "Search by name or email": "ZOE" });
  expect(screen.getByText("Zoë Okafor")).toBeOnTheScreen();
  expect(screen.queryByText("Miguel Santos")).toBeNull();
});

test("a rep without a manager gets one from the list", async () => {
  await renderTeam("/team", { members: [buildMember({ name: "Tomas Silva" })] });
  await pressButton(/1 rep has no manager/);
  await pressButton("Assign a manager to Tomas Silva");
  await pressElement(screen.getByRole("radio", { name: /Miguel Santos/ }));
  expect(screen.getByText("Every rep has a manager")).toBeOnTheScreen();
});

test("an invitation reports to the inviting admin by default", async () => {
  const { server } = await renderTeam("/team/invite");
  await fillFields({ Email: " nadia@example.com " });
  await pressButton("Send invitation");
  const [{ body }] = server.listRequests("POST /invitations");
  expect(body).toMatchObject({ email: "nadia@example.com", role: "rep", managerId: admin.id });
});

test("a refused invitation keeps the address and says why", async () => {
  const { server } = await renderTeam("/team/invite");
  const refusal = { status: 409, code: "member_exists", fields: { email: "In use" } };
  server.injectFault("POST /invitations", { type: "refuse", ...refusal });
  await fillFields({ Email: "rita@example.com" });
  await pressButton("Send invitation");
  expect(screen.getByText(/already in your team/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("rita@example.com")).toBeOnTheScreen();
});

describe("leaving an invitation that is typed but not sent", () => {
  async function leaveTypedInvitation() {
    await renderTeam("/team");
    await pressButton("Invite");
    await fillFields({ Email: "nadia@example.com" });
    await pressButton("Back");
  }

  test("keeps the address after Keep editing", async () => {
    await leaveTypedInvitation();
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("nadia@example.com");
  });

  test("returns to Team after Discard", async () => {
    await leaveTypedInvitation();
    await pressButton("Discard");
    expect(screen).toHavePathname("/team");
  });
});

test("an expired invitation can be sent again", async () => {
  const invitation = buildInvitation({ expiresAt: "2027-02-20T09:00:00Z" });
  const { server } = await renderTeam("/team", { invitations: [invitation] });
  server.addRoute("POST /invitations/*/resend", () => ({
    status: 200,
    body: server.records.put("invitations", buildInvitation({ id: invitation.id })),
  }));
  await pressButton(/Expired/);
  await pressButton(/Send again/);
  expect(screen.getByText(/Valid until/)).toBeOnTheScreen();
});

test("a revoked invitation leaves the list", async () => {
  await renderTeam("/team", { invitations: [buildInvitation()] });
  await pressButton(/nadia@example.com/);
  await pressButton(/Revoke invitation/);
  expect(screen.queryByText("nadia@example.com")).toBeNull();
});

test("a role change is saved", async () => {
  const { server } = await renderTeam(`/team/${rep.id}`);
  await pressButton(/^Role/);
  await pressElement(screen.getByRole("radio", { name: /^Manager/ }));
  await pressButton("Save role");
  expect(server.records.get("members", rep.id).role).toBe("manager");
});

test("deactivating a manager says where their reports go", async () => {
  await renderTeam(`/team/${manager.id}`);
  await pressButton("Deactivate member");
  expect(screen.getByText("1 direct report will move to Ada Whitlock.")).toBeOnTheScreen();
});

test("a failed deactivation keeps the sheet open with the cause", async () => {
  const { server } = await renderTeam(`/team/${rep.id}`);
  server.injectFault("POST /members/*", { type: "dropRequest" });
  await pressButton("Deactivate member");
  await pressButton("Deactivate");
  expect(await screen.findByText(/Can't reach Fieldround/)).toBeOnTheScreen();
});

test("a reactivated member can be deactivated again", async () => {
  const member = buildMember({ active: false });
  const { server } = await renderTeam(`/team/${member.id}`, { members: [member] });
  server.addRoute("POST /members/*/reactivate", () => ({
    status: 200,
    body: server.records.put("members", { ...member, active: true }),
  }));
  await pressButton("Reactivate member");
  await pressButton("Reactivate");
  expect(await screen.findByRole("button", { name: "Deactivate member" })).toBeOnTheScreen();
});

test("an admin is not offered their own deactivation", async () => {
  await renderTeam(`/team/${admin.id}`);
  expect(screen.getByText(/Only another admin/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Deactivate member" })).toBeNull();
});

test("deleting a deactivated member's data returns to Team", async () => {
  const member = buildMember({ name: "Tomas Silva", active: false });
  const { server } = await renderTeam("/team", { members: [member] });
  server.addRoute("POST /members/*/erase", () => {
    server.records.remove("members", member.id);
    return { status: 204 };
  });
  await chooseOption(/^Deactivated/);
  await pressButton(/Tomas Silva/);
  await pressButton("Delete their data");
  await pressElement(screen.getByRole("button", { name: "Delete for good" }));
  expect(screen.getByText("Nobody is deactivated")).toBeOnTheScreen();
});

test("a team that failed to load shows no member count", async () => {
  const prepare = ({ server }) => server.injectFault("GET /sync", { type: "dropRequest" });
  await renderApp({ route: "/team", role: "admin", prepare });
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText("0 members")).toBeNull();
});
