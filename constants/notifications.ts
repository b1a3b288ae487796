import type { Tone } from "@/constants/theme";
import type { Member, Notification } from "@/types/entities";
import type { IconName } from "@/types/icons";

interface NotificationTemplate {
  icon: IconName;
  tone: Tone;
  /** `{actor}` stands for the name of the member who acted. */
  title: string;
  /** The title of several merged events, after their count. Without it, `title` is used. */
  pluralTitle?: string;
  /** The record's id is appended to it. */
  recordRoute?: string;
  /** Opened when there is no single record. */
  getListRoute(notification: Notification, recipient: Member): string;
}

const TASK_ROUTES = { recordRoute: "/tasks", getListRoute: () => "/tasks" };

function getOwnOrdersRoute(_: Notification, { role }: Member): string {
  return role === "rep" ? "/orders" : "/all-orders";
}

function getOwnExpensesRoute(_: Notification, { role }: Member): string {
  return role === "rep" ? "/expenses" : "/my-expenses";
}

export const NOTIFICATION_TEMPLATES: Record<Notification["kind"], NotificationTemplate> = {
  task_assigned: {
    icon: "clipboard-text-outline",
    tone: "accent",
    title: "{actor} gave you a task",
    pluralTitle: "tasks assigned to you",
    ...TASK_ROUTES,
  },
  task_commented: {
    icon: "comment-text-outline",
    tone: "info",
    title: "{actor} commented",
    ...TASK_ROUTES,
  },
  task_completed: {
    icon: "clipboard-check-outline",
    tone: "success",
    title: "{actor} finished a task",
    ...TASK_ROUTES,
  },
  task_cancelled: {
    icon: "clipboard-remove-outline",
    tone: "danger",
    title: "{actor} cancelled a task",
    ...TASK_ROUTES,
  },
  plan_changed: {
    icon: "map-marker-path",
    tone: "info",
    title: "{actor} changed your plan",
    getListRoute: ({ date }) => (date ? `/my-route?date=${date}` : "/my-route"),
  },
  order_submitted: {
    icon: "cart-outline",
    tone: "warning",
    title: "{actor} sent an order",
    pluralTitle: "orders to confirm",
    recordRoute: "/orders",
    getListRoute: () => "/approvals?section=orders",
  },
  order_confirmed: {
    icon: "cart-check",
    tone: "success",
    title: "{actor} confirmed your order",
    pluralTitle: "orders confirmed",
    recordRoute: "/orders",
    getListRoute: getOwnOrdersRoute,
  },
  order_cancelled: {
    icon: "cart-remove",
    tone: "danger",
    title: "{actor} cancelled your order",
    pluralTitle: "orders cancelled",
    recordRoute: "/orders",
    getListRoute: getOwnOrdersRoute,
  },
  payment_voided: {
    icon: "cash-remove",
    tone: "danger",
    title: "{actor} voided a payment you recorded",
    recordRoute: "/payments",
    getListRoute: () => "/my-payments",
  },
  expense_submitted: {
    icon: "receipt-text-outline",
    tone: "warning",
    title: "{actor} sent an expense",
    pluralTitle: "expenses to approve",
    recordRoute: "/expenses",
    getListRoute: () => "/approvals?section=expenses",
  },
  expense_approved: {
    icon: "receipt-text-check-outline",
    tone: "success",
    title: "{actor} approved your expense",
    pluralTitle: "expenses approved",
    recordRoute: "/expenses",
    getListRoute: getOwnExpensesRoute,
  },
  expense_rejected: {
    icon: "receipt-text-remove-outline",
    tone: "danger",
    title: "{actor} rejected your expense",
    pluralTitle: "expenses rejected",
    recordRoute: "/expenses",
    getListRoute: getOwnExpensesRoute,
  },
  client_submitted: {
    icon: "storefront-plus-outline",
    tone: "warning",
    title: "{actor} added a client",
    pluralTitle: "new clients to approve",
    getListRoute: () => "/approvals?section=clients",
  },
  deletion_requested: {
    icon: "account-remove-outline",
    tone: "warning",
    title: "{actor} asked to have their data deleted",
    getListRoute: () => "/deletion-requests",
  },
  deletion_refused: {
    icon: "account-remove-outline",
    tone: "danger",
    title: "{actor} refused your deletion request",
    getListRoute: () => "/data-deletion",
  },
  attendance_corrected: {
    icon: "clock-edit-outline",
    tone: "info",
    title: "{actor} corrected your attendance",
    recordRoute: "/attendance",
    getListRoute: () => "/my-attendance",
  },
};
