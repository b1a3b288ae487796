import { useState, type ReactElement, type ReactNode } from "react";

import { RestoredDraftBanner } from "@/components/forms/RestoredDraftBanner";
import { IconButton, type ScrollTarget, SearchField, StackScreen } from "@/components/ui";
import { goBack } from "@/hooks/navigation/go-back";
import { useOrderForm } from "@/hooks/orders/use-order-form";
import type { ProductView } from "@/hooks/orders/use-order-products";
import { useFormatters } from "@/hooks/use-company-time";
import { findOrderFormError, type OrderFormValues, type OwnerStatus } from "@/utils/order-form";

import { OrderFormFooter } from "./OrderFormFooter";
import { NoteRow, NoteSheet } from "./OrderNote";
import { OrderProductList } from "./OrderProductList";
import { ProductViewChips } from "./ProductViewChips";

interface OrderFormProps {
  title: string;
  clientId: string;
  clientName: string;
  draftKey: string;
  initialValues: OrderFormValues;
  /** The lines of `initialValues` that restored input gets too. */
  addedLines?: OrderFormValues["lines"];
  boughtProductIds: readonly string[];
  /** A banner about `initialValues`. It is hidden while restored input replaces them. */
  notice?: ReactNode;
  actions?: ReactNode;
  /** Resolves to whether the order was saved. */
  onSave: (values: OrderFormValues, status: OwnerStatus) => Promise<boolean>;
}

export function OrderForm(props: OrderFormProps): ReactElement {
  const { title, clientName, draftKey, initialValues, boughtProductIds, notice, actions } = props;
  const formatters = useFormatters();
  const draftForm = useOrderForm(draftKey, initialValues, props.addedLines);
  const { store, isDraftRestored, closeForm } = draftForm;
  const [view, setView] = useState<ProductView>(() => {
    if (store.getState().lines.length > 0) return "order";
    return boughtProductIds.length > 0 ? "bought" : "all";
  });
  const [query, setQuery] = useState("");
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const [attemptedStatus, setAttemptedStatus] = useState<OwnerStatus | null>(null);
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>();
  const [isSaving, setIsSaving] = useState(false);

  function showView(nextView: ProductView, nextQuery = ""): void {
    setView(nextView);
    setQuery(nextQuery);
  }

  async function saveOrder(status: OwnerStatus): Promise<void> {
    const { lines, note } = store.getState();
    const error = findOrderFormError({ lines, note }, status, formatters);
    setAttemptedStatus(status);
    if (error?.productId) {
      showView("order");
      setScrollTarget({ key: error.productId });
      store.setState({ focusProductId: error.productId });
    }
    if (error) return;
    setIsSaving(true);
    if (await props.onSave({ lines, note }, status)) {
      closeForm();
      goBack();
    } else {
      setIsSaving(false);
    }
  }

  const header = isDraftRestored ? <RestoredDraftBanner draftForm={draftForm} /> : notice;
  return (
    <StackScreen
      title={title}
      subtitle={clientName}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="note-text-outline"
            label="Order note"
            onPress={() => setIsNoteOpen(true)}
          />
          {actions}
        </>
      }
      toolbar={
        <>
          <SearchField
            value={query}
            onChangeText={(text) => showView("all", text)}
            placeholder="Search by product or SKU"
          />
          <ProductViewChips store={store} view={view} onChange={showView} />
        </>
      }
      footer={
        <OrderFormFooter
          clientId={props.clientId}
          store={store}
          attemptedStatus={attemptedStatus}
          isSaving={isSaving}
          onSave={(status) => void saveOrder(status)}
        />
      }
    >
      <OrderProductList
        clientId={props.clientId}
        store={store}
        view={view}
        query={query}
        boughtProductIds={boughtProductIds}
        scrollTarget={scrollTarget}
        header={query ? null : header}
        footer={view === "order" && <NoteRow store={store} onPress={() => setIsNoteOpen(true)} />}
        onShowAll={() => showView("all")}
      />
      {isNoteOpen && <NoteSheet store={store} onClose={() => setIsNoteOpen(false)} />}
    </StackScreen>
  );
}
