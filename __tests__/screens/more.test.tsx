import { screen } from "expo-router/testing-library";
import { Share } from "react-native";

import { buildCompany } from "@/__tests__/support/records";
import { renderApp } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";

test("a manager shares the invite code", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const company = buildCompany({ inviteCode: "ABCD2345" });
  await renderApp({ route: "/more", role: "manager", company });
  await pressButton("Share invite code");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("ABCD2345") });
});

test("a rep's menu leaves out the team's screens", async () => {
  await renderApp({ route: "/more" });
  expect(screen.getByText("My attendance")).toBeOnTheScreen();
  expect(screen.queryByText("Attendance Board")).toBeNull();
});

test("a menu row opens its screen", async () => {
  await renderApp({ route: "/more", role: "manager" });
  await pressButton("My day");
  expect(screen).toHavePathname("/my-day");
});
