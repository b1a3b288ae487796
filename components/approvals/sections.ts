import type { ComponentType } from "react";

import { ExpenseApprovals } from "@/components/expenses/ExpenseApprovals";
import { OrderApprovals } from "@/components/orders/OrderApprovals";
import { useQueueSummary } from "@/hooks/approvals/use-queue-summary";
import { useTeamExpenses } from "@/hooks/expenses/use-team-expenses";
import { useWaitingOrders } from "@/hooks/orders/use-orders";
import { useFormatters } from "@/hooks/use-company-time";
import type { Schemas } from "@/types/entities";
import { NewClientApprovals } from "@/components/clients/NewClientApprovals";
import { useNewClients } from "@/hooks/clients/use-new-clients";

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
  const { formatMoney, formatQuantity } = useFormatters();
  const expenseQueue = useTeamExpenses({ decidable: true });
  const expenses = useQueueSummary("expenses", expenseQueue, ({ amount }) => amount);
  const orders = useQueueSummary("orders", useWaitingOrders(), ({ total }) => total);
  const newClients = useNewClients();

  function describeQueue(queue: Schemas["QueueSummary"] | null, noun: string): string {
    return queue
      ? `${formatQuantity(queue.count, noun)} waiting · ${formatMoney(queue.total)}`
      : "";
  }

  return [
    {
      key: "expenses",
      label: "Expenses",
      count: expenses?.count ?? null,
      summary: describeQueue(expenses, "expense"),
      List: ExpenseApprovals,
    },
    {
      key: "orders",
      label: "Orders",
      count: orders?.count ?? null,
      summary: describeQueue(orders, "order"),
      List: OrderApprovals,
    },
    {
      key: "clients",
      label: "New clients",
      count: newClients.isLoading ? null : newClients.clients.length,
      summary: `${formatQuantity(newClients.clients.length, "new client")} waiting`,
      List: NewClientApprovals,
    },
  ];
}
