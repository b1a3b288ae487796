import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText, Avatar, DataList, ListRow } from "@/components/ui";
import {
  type DailyCollection,
  useCollectionTotals,
  useDailyCollections,
} from "@/hooks/collections/use-collections";
import { useListState } from "@/hooks/records/use-list-state";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import type { TeamChoicesState } from "@/hooks/team/use-team-choices";
import { useFormatters, useToday } from "@/hooks/use-company-time";

import { CollectionTotalsCard } from "./CollectionTotalsCard";

function DailyCollectionRow({ collection }: { collection: DailyCollection }): ReactElement {
  const { memberId, date, paymentCount, total, cash } = collection;
  const { formatMoney, formatQuantity } = useFormatters();
  const memberName = useOwnerName(collection);
  const openDay = (): void =>
    router.push({ pathname: "/collections/day", params: { memberId, date } });
  const cashText = Number(cash) > 0 ? `${formatMoney(cash)} cash` : "no cash";
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={`${formatQuantity(paymentCount, "payment")} · ${cashText}`}
      trailing={
        <AppText variant="rowTitle" isNumeric>
          {formatMoney(total)}
        </AppText>
      }
      onPress={openDay}
    />
  );
}

interface DailyCollectionListProps {
  choicesState: TeamChoicesState<object>;
}

export function DailyCollectionList({ choicesState }: DailyCollectionListProps): ReactElement {
  const { teamFilters, isFiltered, clearChoices } = choicesState;
  const today = useToday();
  const { formatDate } = useFormatters();
  const listState = useListState(useDailyCollections(teamFilters));
  const { data: totals, refetch: refetchTotals } = useCollectionTotals(teamFilters);
  const noMatch = { message: "No payment matches these filters.", onClear: clearChoices };
  return (
    <DataList
      {...listState}
      errorTitle="Couldn't load the collections"
      onRefresh={() => Promise.all([listState.onRefresh(), refetchTotals()])}
      getKey={({ date, memberId }) => `${date}/${memberId}`}
      renderItem={(collection) => <DailyCollectionRow collection={collection} />}
      getSectionTitle={({ date }) => (date === today ? "Today" : formatDate(date, "full"))}
      scrollResetKey={JSON.stringify(teamFilters)}
      header={
        totals?.paymentCount ? <CollectionTotalsCard label="Collected" totals={totals} /> : null
      }
      noMatch={isFiltered ? noMatch : undefined}
      empty={{
        icon: "cash-multiple",
        title: "No payments this month",
        message: "What your team collects shows up here, by rep and day.",
      }}
    />
  );
}
