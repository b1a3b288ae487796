import type { ReactElement } from "react";

import { HeroFigure } from "@/components/ui";
import { useOrders } from "@/hooks/orders/use-orders";
import { useFormatters } from "@/hooks/use-company-time";
import { sumPlacedOrders } from "@/utils/orders";

/** The value of the member's placed orders on `date`, for the hero card of Today. */
export function OrderValueFigure({ date }: { date: string }): ReactElement {
  const { records, isLoading } = useOrders("phone", { from: date, to: date });
  const { formatMoney } = useFormatters();
  return (
    <HeroFigure label="Orders" value={isLoading ? "–" : formatMoney(sumPlacedOrders(records), 0)} />
  );
}
