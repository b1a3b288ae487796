import type { Member } from "@/types/entities";

export type Role = Member["role"];

export const ALL_ROLES: readonly Role[] = ["rep", "manager", "admin"];
export const MANAGER_ROLES: readonly Role[] = ["manager", "admin"];

export const ROLE_LABELS: Record<Role, string> = {
  rep: "Sales rep",
  manager: "Manager",
  admin: "Admin",
};
