import type { Href } from "expo-router";

import type { IconName } from "@/components/ui";
import { ALL_ROLES, MANAGER_ROLES, type Role } from "@/constants/roles";
import type { Tone } from "@/constants/theme";

export interface MenuItem {
  title: string;
  subtitle: string;
  icon: IconName;
  href: Href;
  roles: readonly Role[];
}

interface MenuSection {
  title: string;
  tone: Tone;
  items: readonly MenuItem[];
}

/** The items of More, in display order. A section with no item for the member's role is hidden. */
export const MENU_SECTIONS: readonly MenuSection[] = [
  {
    title: "In the field",
    tone: "accent",
    items: [
      {
        title: "Needs attention",
        subtitle: "What to look at today",
        icon: "alert-circle-outline",
        href: "/attention",
        roles: MANAGER_ROLES,
      },
      {
        title: "Leaderboard",
        subtitle: "Monthly targets and scorecards",
        icon: "podium",
        href: "/leaderboard",
        roles: MANAGER_ROLES,
      },
      {
        title: "Attendance Board",
        subtitle: "Times and hours of your team",
        icon: "calendar-clock-outline",
        href: "/attendance",
        roles: MANAGER_ROLES,
      },
      {
        title: "Tasks",
        subtitle: "Assign work and follow it",
        icon: "clipboard-check-outline",
        href: "/tasks",
        roles: MANAGER_ROLES,
      },
      {
        title: "Collections",
        subtitle: "Payments by rep, and who owes most",
        icon: "wallet-outline",
        href: "/collections",
        roles: MANAGER_ROLES,
      },
      {
        title: "Orders",
        subtitle: "Everything your team has sold",
        icon: "cart-outline",
        href: "/all-orders",
        roles: MANAGER_ROLES,
      },
      {
        title: "Shelf audits",
        subtitle: "Availability and share of shelf",
        icon: "view-grid-outline",
        href: "/audits",
        roles: MANAGER_ROLES,
      },
      {
        title: "Field reports",
        subtitle: "Market, competitors, stock and issues",
        icon: "note-text-outline",
        href: "/field-reports",
        roles: MANAGER_ROLES,
      },
    ],
  },
  {
    title: "Company",
    tone: "info",
    items: [
      {
        title: "Team",
        subtitle: "Members, roles and invitations",
        icon: "account-group-outline",
        href: "/team",
        roles: ["admin"],
      },
      {
        title: "Territories",
        subtitle: "Which reps see which clients",
        icon: "map-outline",
        href: "/territories",
        roles: ["admin"],
      },
      {
        title: "Clients",
        subtitle: "Shops, distributors and clinics",
        icon: "storefront-outline",
        href: "/all-clients",
        roles: MANAGER_ROLES,
      },
      {
        title: "Distributors",
        subtitle: "Stock, sales and deliveries",
        icon: "warehouse",
        href: "/distributors",
        roles: MANAGER_ROLES,
      },
      {
        title: "Catalog",
        subtitle: "Products, prices and tax",
        icon: "package-variant-closed",
        href: "/products",
        roles: ["admin"],
      },
      {
        title: "Audit templates",
        subtitle: "What reps check on the shelf",
        icon: "clipboard-list-outline",
        href: "/audit-templates",
        roles: ["admin"],
      },
      {
        title: "Deletion requests",
        subtitle: "Members who asked to delete their data",
        icon: "shield-account-outline",
        href: "/deletion-requests",
        roles: ["admin"],
      },
      {
        title: "Settings",
        subtitle: "Timezone, currency and mileage rates",
        icon: "cog-outline",
        href: "/settings",
        roles: ["admin"],
      },
    ],
  },
  {
    title: "My work",
    tone: "success",
    items: [
      {
        title: "My day",
        subtitle: "Check in and out",
        icon: "calendar-today",
        href: "/my-day",
        roles: MANAGER_ROLES,
      },
      {
        title: "Tasks",
        subtitle: "What your manager asked for",
        icon: "clipboard-check-outline",
        href: "/tasks",
        roles: ["rep"],
      },
      {
        title: "My expenses",
        subtitle: "Your own claims",
        icon: "receipt-text-outline",
        href: "/my-expenses",
        roles: MANAGER_ROLES,
      },
      {
        title: "My payments",
        subtitle: "What you collected from clients",
        icon: "cash-multiple",
        href: "/my-payments",
        roles: ALL_ROLES,
      },
      {
        title: "My Reports",
        subtitle: "What you see in the field",
        icon: "note-edit-outline",
        href: "/my-reports",
        roles: ALL_ROLES,
      },
      {
        title: "My attendance",
        subtitle: "Your days and hours",
        icon: "calendar-clock-outline",
        href: "/my-attendance",
        roles: ALL_ROLES,
      },
    ],
  },
];
