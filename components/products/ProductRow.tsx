import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import type { Product } from "@/types/entities";
import { describeTax } from "@/utils/orders";

interface ProductRowProps {
  product: Product;
  onPress: () => void;
}

export function ProductRow({ product, onPress }: ProductRowProps): ReactElement {
  const formatters = useFormatters();
  const { id, name, sku, category, unitPrice, taxPct } = product;
  return (
    <ListRow
      title={name}
      subtitle={category ? `${sku} · ${category}` : sku}
      onPress={onPress}
      trailing={
        <>
          <AppText variant="rowTitle" isNumeric>
            {formatters.formatMoney(unitPrice)}
          </AppText>
          <AppText variant="caption">{describeTax(taxPct, formatters)}</AppText>
        </>
      }
    >
      <UnsentChip id={id} />
    </ListRow>
  );
}
