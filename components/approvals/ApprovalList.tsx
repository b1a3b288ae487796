import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { DataList, type EmptyStateProps, TextButton } from "@/components/ui";
import type { DataListProps } from "@/components/ui/DataList";
import { spacing } from "@/constants/theme";
import { useSelection } from "@/hooks/approvals/use-selection";
import { useSetupAction } from "@/hooks/setup/use-setup-action";

import type { ApprovalControls } from "./ApprovalCard";
import { DecisionButtons, type DecisionLabels } from "./DecisionButtons";
import { SelectionBar } from "./SelectionBar";

const DEFAULT_LABELS: DecisionLabels = { approve: "Approve", reject: "Reject" };

interface ApprovalListProps<Item> extends Omit<
  DataListProps<Item>,
  "getKey" | "renderItem" | "variant" | "empty"
> {
  /** Returns an ApprovalCard that receives `controls`. */
  renderCard: (item: Item, controls: ApprovalControls) => ReactElement;
  empty: Pick<EmptyStateProps, "title" | "message">;
  labels?: DecisionLabels;
  /** Text buttons on the line of "Select several". */
  links?: ReactNode;
  onApprove: (items: readonly Item[]) => void;
  onReject: (items: readonly Item[]) => void;
}

/** A DataList of records that wait for a decision, on one record or on a selection of them. */
export function ApprovalList<Item extends { id: string }>({
  renderCard,
  empty,
  labels = DEFAULT_LABELS,
  onApprove,
  onReject,
  header,
  links,
  ...listProps
}: ApprovalListProps<Item>): ReactElement {
  const { items } = listProps;
  const setupAction = useSetupAction();
  const selection = useSelection(items);
  const { isActive, selectedItems } = selection;

  function renderItem(item: Item): ReactElement {
    return renderCard(item, {
      labels,
      isSelecting: isActive,
      isSelected: selection.isSelected(item),
      onToggle: () => selection.toggle(item),
      onApprove: () => onApprove([item]),
      onReject: () => onReject([item]),
    });
  }

  return (
    <View style={styles.list}>
      <DataList
        {...listProps}
        variant="cards"
        getKey={(item) => item.id}
        renderItem={renderItem}
        empty={{ ...empty, icon: "check-decagram-outline", tone: "success", action: setupAction }}
        header={
          <>
            <SyncBanner isDataAgeShown={Boolean(listProps.offlineAge)} />
            {header}
            {(links !== undefined || items.length > 1) && (
              <View style={styles.links}>
                {links}
                {items.length > 1 && (
                  <TextButton
                    label={isActive ? "Done" : "Select several"}
                    onPress={isActive ? selection.stop : selection.selectNone}
                    style={styles.selectButton}
                  />
                )}
              </View>
            )}
          </>
        }
      />
      {isActive && (
        <SelectionBar selection={selection} itemCount={items.length}>
          <DecisionButtons
            labels={labels}
            subject="selected"
            count={selectedItems.length}
            onApprove={() => onApprove(selectedItems)}
            onReject={() => onReject(selectedItems)}
          />
        </SelectionBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  selectButton: { marginLeft: "auto" },
});
