import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import type { Product } from "@/types/entities";
import { trimTaxPct } from "@/utils/product-form";

interface ProductRowProps {
  product: Product;
  onPress: () => void;
}

export function ProductRow({ product, onPress }: ProductRowProps): ReactElement {
  const { formatMoney, formatNumber } = useFormatters();
  const { id, name, sku, category, unitPrice, taxPct } = product;
  const fractionDigits = trimTaxPct(taxPct).split(".")[1]?.length ?? 0;
  return (
    <ListRow
      title={name}
      subtitle={category ? `${sku} · ${category}` : sku}
      onPress={onPress}
      trailing={
        <>
          <AppText variant="rowTitle" isNumeric>
            {formatMoney(unitPrice)}
          </AppText>
          <AppText variant="caption">
            {Number(taxPct) > 0 ? `${formatNumber(taxPct, fractionDigits)}% tax` : "No tax"}
          </AppText>
        </>
      }
    >
      <UnsentChip id={id} />
    </ListRow>
  );
}
