import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { ProductForm } from "@/components/products/ProductForm";
import { useRecord } from "@/hooks/records/use-record";

export default function EditProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: product, ...readState } = useRecord("products", id);
  if (!product)
    return <RecordPlaceholder title="Edit product" subject="this product" {...readState} />;
  return <ProductForm product={product} />;
}
