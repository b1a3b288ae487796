import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";

import {
  AppText,
  Banner,
  Button,
  FieldError,
  ListRow,
  MultiOptionSheet,
  RowGroup,
  SectionHeader,
} from "@/components/ui";
import { useProductSearch } from "@/hooks/products/use-product-search";
import { useRecords } from "@/hooks/records/use-records";
import type { AuditTemplateValues } from "@/utils/audit-template-form";

import { RowButtons } from "./RowButtons";

export function TemplateProducts({
  control,
}: {
  control: Control<AuditTemplateValues>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: "productIds" });
  const { value: productIds, onChange } = field;
  const { recordsById } = useRecords("products");
  const { products: activeProducts, isLoading } = useProductSearch("");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const products = productIds.flatMap((id) => recordsById.get(id) ?? []);

  function moveUp(productId: string): void {
    const reorderedIds = productIds.filter((id) => id !== productId);
    reorderedIds.splice(productIds.indexOf(productId) - 1, 0, productId);
    onChange(reorderedIds);
  }

  return (
    <>
      <SectionHeader title="Must-stock products" />
      {products.length === 0 ? (
        <AppText variant="caption">Reps check the stock, facings and price of each one.</AppText>
      ) : (
        <RowGroup>
          {products.map(({ id, name, sku, active }, index) => (
            <ListRow
              key={id}
              title={name}
              subtitle={active ? sku : "Archived, so audits skip it"}
              action={
                <RowButtons
                  name={name}
                  isFirst={index === 0}
                  onMoveUp={() => moveUp(id)}
                  onRemove={() => onChange(productIds.filter((otherId) => otherId !== id))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {activeProducts.length === 0 && !isLoading ? (
        <Banner
          message="Your catalog has no products yet"
          onPress={() => router.push("/products")}
        />
      ) : (
        <Button
          label="Choose products"
          icon="plus"
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <FieldError message={fieldState.error?.message} />
      <MultiOptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Must-stock products"
        searchPlaceholder="Search by product or SKU"
        options={activeProducts.map(({ id, name, sku }) => ({
          value: id,
          label: name,
          description: sku,
        }))}
        values={productIds}
        onConfirm={onChange}
      />
    </>
  );
}
