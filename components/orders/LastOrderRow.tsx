import type { ReactElement } from "react";

import { ListRow, TextButton } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import { formatCount } from "@/utils/formatters";
import type { LastOrder } from "@/utils/order-history";

interface LastOrderRowProps {
  lastOrder: LastOrder;
  /** Without it, the row has no Repeat button. */
  onRepeat?: () => void;
}

export function LastOrderRow({ lastOrder, onRepeat }: LastOrderRowProps): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  return (
    <ListRow
      icon="history"
      tone="info"
      title={`Last order ${formatMoney(lastOrder.total)}`}
      subtitle={`${formatDate(lastOrder.date)} · ${formatCount(lastOrder.lines.length, "product")}`}
      action={
        onRepeat && <TextButton label="Repeat" aria-label="Repeat last order" onPress={onRepeat} />
      }
    />
  );
}
