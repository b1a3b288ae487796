import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { DiscardSheet } from "@/components/sync/DiscardSheet";
import { NoticeCard } from "@/components/sync/NoticeCard";
import { OutboxItemCard } from "@/components/sync/OutboxItemCard";
import { SyncOverview } from "@/components/sync/SyncOverview";
import { Button, DataList, StackScreen } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";
import { useSyncActions } from "@/hooks/sync/use-sync-actions";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { describeError } from "@/services/api/error-messages";
import type { OutboxItem } from "@/services/outbox/outbox-item";

export default function SyncScreen(): ReactElement {
  const { items, notices, isOnline, failedCount } = useSyncStatus();
  const actions = useSyncActions();
  const showToast = useToast();
  const [itemIdToDiscard, setItemIdToDiscard] = useState<string | null>(null);
  const itemToDiscard = items.find((item) => item.id === itemIdToDiscard && item.isFailed);

  const showError = (error: unknown): void => showToast(describeError(error), { tone: "error" });
  const syncAll = useMutation({
    mutationFn: actions.retryAll,
    onError: showError,
    networkMode: "always",
  });

  function discardItem(item: OutboxItem): void {
    setItemIdToDiscard(null);
    actions.discardItem(item).then(() => showToast("Discarded"), showError);
  }

  return (
    <StackScreen
      title="Sync"
      isScrollable={false}
      footer={
        isOnline && (
          <Button
            label="Sync now"
            icon="sync"
            variant={failedCount > 0 ? "secondary" : "primary"}
            isLoading={syncAll.isPending}
            onPress={() => syncAll.mutate()}
          />
        )
      }
    >
      <DataList
        variant="cards"
        items={[
          ...items.filter((item) => item.isFailed),
          ...items.filter((item) => !item.isFailed),
        ]}
        getKey={(item) => item.id}
        getSectionTitle={(item) => (item.isFailed ? "Needs your attention" : "Waiting")}
        renderItem={(item) => (
          <OutboxItemCard
            item={item}
            onRetry={() => actions.retryItem(item).catch(showError)}
            onDiscard={() => setItemIdToDiscard(item.id)}
          />
        )}
        header={
          <>
            <SyncOverview />
            {notices.map((notice) => (
              <NoticeCard
                key={notice.id}
                notice={notice}
                onDismiss={() => actions.dismissNotice(notice.id).catch(showError)}
              />
            ))}
          </>
        }
        empty={{
          icon: "tray-full",
          tone: "neutral",
          title: "Nothing waiting",
          message: "What you save without a connection waits here and is sent automatically.",
        }}
        onRefresh={() => actions.retryAll().catch(showError)}
      />
      {itemToDiscard && (
        <DiscardSheet
          item={itemToDiscard}
          dependents={actions.listDependents(itemToDiscard)}
          onConfirm={() => discardItem(itemToDiscard)}
          onClose={() => setItemIdToDiscard(null)}
        />
      )}
    </StackScreen>
  );
}
