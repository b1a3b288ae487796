import type { Option } from "@/components/ui";
import { ALL_ROLES, ROLE_LABELS, type Role } from "@/constants/roles";

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  rep: "Checks in, visits clients and takes orders. Sees only their own work.",
  manager: "Plans, approves and follows the work of everyone under them.",
  admin: "Sees the whole company, and runs its team, catalog and settings.",
};

export const ROLE_OPTIONS: readonly Option<Role>[] = ALL_ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));
