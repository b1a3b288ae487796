import type { ComponentType } from "react";

import { ApprovalsBadge } from "@/components/approvals/ApprovalsBadge";
import type { IconName } from "@/components/ui";
import { ALL_ROLES, MANAGER_ROLES, type Role } from "@/constants/roles";

interface TabDefinition {
  /** The route's file name in app/(app)/(tabs)/. */
  name: string;
  title: string;
  icon: IconName;
  roles: readonly Role[];
  /** Renders a TabBadge. */
  Badge?: ComponentType;
}

/** In display order. */
export const TABS: readonly TabDefinition[] = [
  { name: "today", title: "Today", icon: "calendar-today", roles: ["rep"] },
  { name: "clients", title: "Clients", icon: "storefront-outline", roles: ["rep"] },
  { name: "orders", title: "Orders", icon: "cart-outline", roles: ["rep"] },
  { name: "expenses", title: "Expenses", icon: "receipt-text-outline", roles: ["rep"] },
  { name: "live-map", title: "Live Map", icon: "map-marker-radius-outline", roles: MANAGER_ROLES },
  { name: "planner", title: "Planner", icon: "calendar-month-outline", roles: MANAGER_ROLES },
  {
    name: "approvals",
    title: "Approvals",
    icon: "check-decagram-outline",
    roles: MANAGER_ROLES,
    Badge: ApprovalsBadge,
  },
  { name: "reports", title: "Reports", icon: "chart-bar", roles: MANAGER_ROLES },
  { name: "more", title: "More", icon: "dots-horizontal", roles: ALL_ROLES },
];
