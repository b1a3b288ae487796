import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { Product } from "@/types/entities";
import { getChangedFields } from "@/utils/changed-fields";
import type { ProductFields } from "@/utils/product-form";

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface ProductActions {
  createProduct(fields: ProductFields): Promise<boolean>;
  updateProduct(product: Product, fields: ProductFields): Promise<boolean>;
  setActive(product: Product, active: boolean): Promise<boolean>;
}

function createLabel(title: string, id: string, name: string): ItemLabel {
  return { title, detail: name, correctionRoute: `/products/${id}` };
}

export function useProductActions(): ProductActions {
  const outbox = useOutbox();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  function createProduct(fields: ProductFields): Promise<boolean> {
    const payload = { ...fields, id: createUuid() };
    const label = createLabel("New product", payload.id, fields.name);
    return reportSave(
      outbox.create({ entity: "products", label, payload, record: { ...payload, active: true } }),
      "Product added",
    );
  }

  async function updateProduct(product: Product, fields: ProductFields): Promise<boolean> {
    const payload = getChangedFields(product, fields);
    if (Object.keys(payload).length === 0) return true;
    const label = createLabel("Product details", product.id, fields.name);
    return reportSave(
      outbox.update({ entity: "products", label, record: product, payload, isCorrection: true }),
      "Product saved",
    );
  }

  function setActive(product: Product, active: boolean): Promise<boolean> {
    const title = active ? "Product restored" : "Product archived";
    const label = { title, detail: product.name };
    return reportSave(
      outbox.update({ entity: "products", label, record: product, payload: { active } }),
      title,
      () => void setActive(product, !active),
    );
  }

  return { createProduct, updateProduct, setActive };
}
