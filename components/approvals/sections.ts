import type { ComponentType } from "react";

import { ExpenseApprovals } from "@/components/expenses/ExpenseApprovals";
import { OrderApprovals } from "@/components/orders/OrderApprovals";
import { useExpenseQueueSummary } from "@/hooks/expenses/use-expense-queue-summary";
import { useWaitingOrders } from "@/hooks/orders/use-orders";
import { useFormatters } from "@/hooks/use-company-time";
import { sumPlacedOrders } from "@/utils/orders";
import { NewClientApprovals } from "@/components/clients/NewClientApprovals";
import { useNewClients } from "@/hooks/clients/use-new-clients";
import { formatCount } from "@/utils/formatters";

export interface ApprovalSection {
  /** The value of the route's `section` parameter. */
  key: string;
  label: string;
  /** The number of records that wait. Null while it is unknown. */
  count: number | null;
  /** The line above the screen's title while `count` is above 0. */
  summary: string;
  List: ComponentType;
}

/** The sections of the Approvals tab, in display order. */
export function useApprovalSections(): [ApprovalSection, ...ApprovalSection[]] {
  const { formatMoney } = useFormatters();
  const expenses = useExpenseQueueSummary();
  const orders = useWaitingOrders();
  const newClients = useNewClients();
  return [
    {
      key: "expenses",
      label: "Expenses",
      count: expenses.count,
      summary: `${formatCount(expenses.count, "expense")} waiting · ${formatMoney(expenses.total)}`,
      List: ExpenseApprovals,
    },
    {
      key: "orders",
      label: "Orders",
      count: orders.isLoading ? null : orders.records.length,
      summary: orders.hasMore
        ? `More than ${orders.records.length} orders waiting`
        : `${formatCount(orders.records.length, "order")} waiting · ${formatMoney(sumPlacedOrders(orders.records))}`,
      List: OrderApprovals,
    },
    {
      key: "clients",
      label: "New clients",
      count: newClients.isLoading ? null : newClients.clients.length,
      summary: `${formatCount(newClients.clients.length, "new client")} waiting`,
      List: NewClientApprovals,
    },
  ];
}
