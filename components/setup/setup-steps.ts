import type { Href } from "expo-router";

import type { IconName } from "@/components/ui";
import type { SetupStep } from "@/hooks/setup/use-setup-progress";
import { formatCount } from "@/utils/formatters";

export interface SetupStepContent {
  step: SetupStep;
  title: string;
  description: string;
  icon: IconName;
  describeResult(count: number): string;
  /** The list that a finished step opens. */
  listHref: Href;
  /** The first is the main one. */
  actions: readonly { label: string; href: Href }[];
}

export const SETUP_STEPS: readonly SetupStepContent[] = [
  {
    step: "clients",
    title: "Add your clients",
    description: "The shops, distributors and clinics that your reps visit.",
    icon: "storefront-outline",
    describeResult: (count) => formatCount(count, "client"),
    listHref: "/all-clients",
    actions: [
      { label: "Import a file", href: "/import/clients" },
      { label: "Add one", href: "/clients/new" },
    ],
  },
  {
    step: "products",
    title: "Add your products",
    description: "What your reps can order, with prices.",
    icon: "package-variant-closed",
    describeResult: (count) => formatCount(count, "product"),
    listHref: "/products",
    actions: [
      { label: "Import a file", href: "/import/products" },
      { label: "Add one", href: "/products/new" },
    ],
  },
  {
    step: "team",
    title: "Invite your team",
    description: "By email, or by sharing your invite code.",
    icon: "account-plus-outline",
    describeResult: (count) => `${formatCount(count, "person", "people")} invited`,
    listHref: "/team",
    actions: [{ label: "Invite someone", href: "/team/invite" }],
  },
];
