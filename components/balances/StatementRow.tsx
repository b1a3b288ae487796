import { router } from "expo-router";
import type { ReactElement } from "react";

import { PaymentAmount } from "@/components/payments/PaymentAmount";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, ListRow } from "@/components/ui";
import { PAYMENT_METHODS } from "@/constants/payments";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters } from "@/hooks/use-company-time";
import { joinCaption } from "@/utils/caption";
import { describeMethod } from "@/utils/payments";
import type { StatementEntry } from "@/utils/statement";

const KINDS = {
  order: { title: "Order", tone: "info", route: "/orders" },
  payment: { title: "Payment", tone: "success", route: "/payments" },
  voided_payment: { title: "Voided payment", tone: "neutral", route: "/payments" },
} as const;

/** Opens the order or payment, if the member may read it. */
export function StatementRow({ entry }: { entry: StatementEntry }): ReactElement {
  const { id, kind, amount, balance, memberId, method, orderNumber } = entry;
  const { formatDate, formatMoney } = useFormatters();
  const { isNarrow } = useLayout();
  const isOwn = useCurrentMember().id === memberId;
  const owner = useRecords("members").recordsById.get(memberId ?? "");
  const { title, tone, route } = KINDS[kind];
  const icon = method ? PAYMENT_METHODS[method].icon : "cart-outline";
  const details = [
    formatDate(entry.date, "short"),
    method && describeMethod(method, entry.reference),
    !isOwn && owner?.name,
  ];
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={tone}
      title={orderNumber === null ? title : `${title} #${orderNumber}`}
      subtitle={joinCaption(details)}
      trailing={
        <>
          {kind === "payment" ? (
            <AppText variant="rowTitle" color="success" isNumeric>
              {formatMoney(`-${amount}`)}
            </AppText>
          ) : (
            <PaymentAmount amount={amount} isVoided={kind === "voided_payment"} />
          )}
          {balance !== null && (
            <AppText variant="caption">
              {formatMoney(balance.replace("-", ""))} {Number(balance) < 0 ? "credit" : "due"}
            </AppText>
          )}
        </>
      }
      onPress={memberId ? () => router.push(`${route}/${id}`) : undefined}
    >
      <UnsentChip id={id} />
    </ListRow>
  );
}
