import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { MANAGER_ROLES } from "@/constants/roles";
import { useCurrentMember } from "@/hooks/session/use-workspace";

/** The stack routes that only managers and admins can open. Every role can open the others. */
const MANAGER_ROUTES: readonly string[] = [
  "attendance/index",
  "attendance/new",
  "attendance/correct",
  "all-clients",
  "collections/index",
  "collections/day",
  "tasks/new",
  "all-orders",
  "distributors/index",
  "reports/[figure]",
  "reports/ranked-orders",
  "audits/index",
  "schedules/index",
  "schedules/new",
  "schedules/[id]",
  "expense-history",
  "attention",
  "leaderboard",
  "scorecards/[memberId]",
  "field-reports/index",
];

/** The stack routes that only admins can open. */
const ADMIN_ROUTES: readonly string[] = [
  "setup",
  "team/index",
  "team/invite",
  "team/[id]",
  "territories",
  "deletion-requests",
  "settings/index",
  "settings/company",
  "settings/mileage",
  "audit-templates/index",
  "audit-templates/[type]",
  "products/index",
  "products/new",
  "products/[id]",
  "import/[kind]",
];

export function AppStack(): ReactElement {
  const { role } = useCurrentMember();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={MANAGER_ROLES.includes(role)}>
        {MANAGER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={role === "admin"}>
        {ADMIN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}
