import type { ReactElement } from "react";

import { AppText, Banner } from "@/components/ui";
import { useLastCountText } from "@/hooks/distributors/use-last-count-text";
import { useFormatters } from "@/hooks/use-company-time";
import type { StockLevel } from "@/types/entities";
import type { StockLevels } from "@/utils/stock";

export function SupplierBanner({
  name,
  levels,
}: {
  name: string;
  levels: StockLevels;
}): ReactElement {
  const message = `${name} · ${useLastCountText(levels.values())}`;
  return <Banner tone="neutral" icon="warehouse" message={message} />;
}

interface StockNoteProps {
  level: StockLevel;
  /** The quantity that this order takes from the stock. */
  requiredQty: number;
}

/** A shortage is a warning only, because the stock may be out of date. */
export function StockNote({ level: { qty }, requiredQty }: StockNoteProps): ReactElement {
  const { formatNumber } = useFormatters();
  const isShort = qty >= 0 && qty < requiredQty;

  function describeStock(): string {
    if (qty < 0) return "Distributor: count needed";
    if (qty === 0) return "Distributor is out of stock";
    return `Distributor has ${isShort ? "only " : ""}${formatNumber(qty)}`;
  }

  return (
    <AppText variant="caption" color={isShort || qty === 0 ? "warning" : "info"} isNumeric>
      {describeStock()}
    </AppText>
  );
}
