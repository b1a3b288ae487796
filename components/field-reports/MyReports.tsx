import { router } from "expo-router";
import type { ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { DataList, FloatingButton, StackScreen } from "@/components/ui";
import { useFieldReports } from "@/hooks/field-reports/use-field-reports";
import { useListState } from "@/hooks/records/use-list-state";

import { FieldReportCard } from "./FieldReportCard";

const ADD_ACTION = { label: "New report", onPress: () => router.push("/field-reports/new") };

export function MyReports(): ReactElement {
  const listState = useListState(useFieldReports("phone", {}));
  return (
    <StackScreen
      title="My Reports"
      isScrollable={false}
      floatingAction={listState.items.length > 0 && <FloatingButton {...ADD_ACTION} />}
    >
      <DataList
        {...listState}
        errorTitle="Couldn't load your reports"
        variant="cards"
        getKey={({ id }) => id}
        renderItem={(report) => <FieldReportCard report={report} />}
        header={<SyncBanner />}
        empty={{
          icon: "note-text-outline",
          title: "No reports yet",
          message: "Tell your manager about the market, competitors, stock or a problem.",
          action: ADD_ACTION,
        }}
      />
    </StackScreen>
  );
}
