import { useState, type ReactElement } from "react";

import { DraftFormScreen } from "@/components/forms/DraftFormScreen";
import { Banner, Button, DecimalField, TextField } from "@/components/ui";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useProductActions } from "@/hooks/products/use-product-actions";
import { useRecords } from "@/hooks/records/use-records";
import { useCompany } from "@/hooks/session/use-workspace";
import type { Product } from "@/types/entities";
import { createProductFormSchema, getProductFormValues } from "@/utils/product-form";

import { CategoryField } from "./CategoryField";

/** Edits `product`, or creates a product without it. */
export function ProductForm({ product }: { product?: Product }): ReactElement {
  const { currency } = useCompany();
  const { records: products } = useRecords("products");
  const { createProduct, updateProduct, setActive } = useProductActions();
  // Changes are relative to the product as the form opened it, so that a sync is not reverted.
  const [originalProduct] = useState(product);
  const draftForm = useDraftForm({
    draftKey: `product/${product?.id ?? "new"}`,
    schema: createProductFormSchema(products, product?.id),
    defaultValues: getProductFormValues(originalProduct),
  });
  const { form } = draftForm;
  const { control, setFocus } = form;

  async function toggleArchived(storedProduct: Product): Promise<void> {
    if (await setActive(storedProduct, !storedProduct.active)) goBack();
  }

  return (
    <DraftFormScreen
      title={product ? "Edit product" : "New product"}
      subtitle={product?.name}
      draftForm={draftForm}
      recordId={product?.id}
      submitLabel="Save product"
      onSave={(fields) =>
        originalProduct ? updateProduct(originalProduct, fields) : createProduct(fields)
      }
    >
      {product?.active === false && (
        <Banner tone="neutral" icon="archive-outline" message="Archived. Reps can't order it." />
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Include the size and pack"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("sku")}
      />
      <TextField
        control={control}
        name="sku"
        label="SKU"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("category")}
      />
      <CategoryField form={form} />
      <DecimalField
        control={control}
        name="unitPrice"
        label="Price before tax"
        unit={currency}
        hint={product && "Orders already taken keep their price."}
      />
      <DecimalField control={control} name="taxPct" label="Tax" unit="%" placeholder="0 if none" />
      {product && (
        <Button
          label={product.active ? "Archive product" : "Restore product"}
          icon={product.active ? "archive-outline" : "archive-arrow-up-outline"}
          variant="secondary"
          onPress={() => void toggleArchived(product)}
        />
      )}
    </DraftFormScreen>
  );
}
