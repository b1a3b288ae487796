import type { ReactElement } from "react";

import {
  AppText,
  Banner,
  MetricTile,
  DataAgeBanner,
  RowGroup,
  SectionHeader,
  Skeleton,
  TileRow,
} from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { radius } from "@/constants/theme";
import type { DistributorDetail } from "@/hooks/distributors/use-distributor-detail";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";

import { SalesCard } from "./SalesCard";
import { StockRow } from "./StockRow";

const MAX_STOCK_ROW_COUNT = 4;

interface DistributorOverviewProps {
  detail: DistributorDetail;
  onShowStock: () => void;
}

function Figures({ detail }: { detail: DistributorDetail }): ReactElement {
  const { figures, error, offlineAge, refresh } = detail;
  const { formatMoney, formatNumber } = useFormatters();
  const isManager = MANAGER_ROLES.includes(useCurrentMember().role);
  if (error) {
    const message = `Sales and days of cover couldn't be loaded. ${describeError(error)}`;
    return (
      <Banner tone="warning" message={message} action={{ label: "Retry", onPress: refresh }} />
    );
  }
  if (!figures) {
    return (
      <>
        <Skeleton height={108} borderRadius={radius.card} />
        <Skeleton height={280} borderRadius={radius.card} />
      </>
    );
  }
  return (
    <>
      {offlineAge ? <DataAgeBanner age={offlineAge} /> : null}
      <TileRow>
        <MetricTile
          variant="hero"
          icon="truck-outline"
          label="To deliver"
          value={formatNumber(figures.awaitingOrderCount)}
        >
          <AppText variant="caption" color="onHeroSecondary">
            {formatMoney(figures.awaitingTotal)}
          </AppText>
        </MetricTile>
        <MetricTile
          icon="storefront-outline"
          label="Outlets"
          value={formatNumber(figures.outletCount)}
        >
          <AppText variant="caption">{isManager ? "served" : "of your clients"}</AppText>
        </MetricTile>
      </TileRow>
      <SalesCard title={isManager ? "Sales" : "Your sales"} sales={figures.sales} />
    </>
  );
}

export function DistributorOverview({
  detail,
  onShowStock,
}: DistributorOverviewProps): ReactElement {
  const urgentStock = detail.stock.filter(({ state }) => state !== "sufficient");
  const shownStock = urgentStock.length > 0 ? urgentStock : detail.stock;
  return (
    <>
      <Figures detail={detail} />
      {shownStock.length > 0 && (
        <>
          <SectionHeader
            title={urgentStock.length > 0 ? `Needs attention · ${urgentStock.length}` : "In stock"}
            action={{ label: "All stock", onPress: onShowStock }}
          />
          <RowGroup>
            {shownStock.slice(0, MAX_STOCK_ROW_COUNT).map((stock) => (
              <StockRow key={stock.productId} stock={stock} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
