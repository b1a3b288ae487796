import { router } from "expo-router";
import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, ListRow, StatusChip } from "@/components/ui";
import { EXPENSE_STATUSES } from "@/constants/expenses";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters } from "@/hooks/use-company-time";
import type { Expense } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { getExpenseIcon, getExpenseTitle } from "@/utils/expenses";

interface ExpenseRowProps {
  expense: Expense;
  /** For a list of several members' expenses. */
  showsOwner?: boolean;
}

/** Opens the expense, or the form of a draft. */
export function ExpenseRow({ expense, showsOwner = false }: ExpenseRowProps): ReactElement {
  const { formatDate, formatKilometers, formatMoney } = useFormatters();
  const { isNarrow } = useLayout();
  const ownerName = useOwnerName(expense);
  const { id, status, distanceKm, note, rejectReason } = expense;
  const title = getExpenseTitle(expense);
  const detail = showsOwner ? title : distanceKm ? formatKilometers(distanceKm) : note;
  return (
    <ListRow
      icon={isNarrow ? undefined : getExpenseIcon(expense)}
      title={showsOwner ? ownerName : title}
      trailing={
        <>
          <AppText variant="rowTitle" isNumeric>
            {formatMoney(expense.amount)}
          </AppText>
          <StatusChip {...EXPENSE_STATUSES[status]} />
        </>
      }
      onPress={() => router.push(status === "draft" ? `/expenses/${id}/edit` : `/expenses/${id}`)}
    >
      <AppText variant="caption" numberOfLines={2}>
        {joinCaption([formatDate(expense.date, "short"), detail])}
      </AppText>
      {rejectReason ? (
        <AppText variant="caption" color="danger" numberOfLines={3}>
          {rejectReason}
        </AppText>
      ) : null}
      <UnsentChip id={id} />
    </ListRow>
  );
}
