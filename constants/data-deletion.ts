import type { Tone } from "@/constants/theme";
import type { DeletionRequest } from "@/types/entities";
import type { IconName } from "@/types/icons";

export interface DataCategory {
  icon: IconName;
  title: string;
  subtitle: string;
}

export const DELETION_STATUSES: Record<DeletionRequest["status"], { label: string; tone: Tone }> = {
  pending: { label: "Waiting", tone: "warning" },
  done: { label: "Completed", tone: "success" },
  refused: { label: "Refused", tone: "danger" },
};

export const REMOVED_MEMBER_DATA: readonly DataCategory[] = [
  {
    icon: "account-outline",
    title: "Your account",
    subtitle: "Name, email, phone number and notifications",
  },
  {
    icon: "map-marker-path",
    title: "Where you were",
    subtitle: "Attendance, location history and visits",
  },
  {
    icon: "camera-outline",
    title: "What you wrote and photographed",
    subtitle: "Expenses, reports, audits, comments and photos",
  },
  {
    icon: "cellphone",
    title: "Everything on your phone",
    subtitle: "Including work that hasn't been sent yet",
  },
];

export const KEPT_MEMBER_DATA: readonly DataCategory[] = [
  {
    icon: "cart-outline",
    title: "Orders, payments and stock counts",
    subtitle: "Under “Former member”, without your notes",
  },
  {
    icon: "storefront-outline",
    title: "Clients and shared tasks",
    subtitle: "Your colleagues carry on with them",
  },
];

export const REMOVED_COMPANY_DATA: readonly DataCategory[] = [
  {
    icon: "account-outline",
    title: "Your account",
    subtitle: "With your attendance, location history and photos",
  },
  {
    icon: "storefront-outline",
    title: "Clients and catalog",
    subtitle: "With territories, settings and open invitations",
  },
  {
    icon: "cart-outline",
    title: "All business records",
    subtitle: "Orders, payments, visits, expenses and reports",
  },
];
