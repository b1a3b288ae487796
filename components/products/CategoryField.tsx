import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { FilterChips, TextField } from "@/components/ui";
import { useProductSearch } from "@/hooks/products/use-product-search";
import type { ProductFields, ProductFormValues } from "@/utils/product-form";
import { filterByQuery } from "@/utils/search-text";

const MAX_SUGGESTION_COUNT = 12;

interface CategoryFieldProps {
  form: UseFormReturn<ProductFormValues, unknown, ProductFields>;
}

/** Takes any text, and offers the categories in use so that one is not spelled two ways. */
export function CategoryField({ form }: CategoryFieldProps): ReactElement {
  const { control, setValue, setFocus } = form;
  const text = useWatch({ control, name: "category" });
  const { categories } = useProductSearch("");
  const suggestions = categories.includes(text)
    ? categories
    : filterByQuery(categories, text, (category) => category);
  return (
    <>
      <TextField
        control={control}
        name="category"
        label="Category"
        placeholder="Optional"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("unitPrice")}
      />
      {suggestions.length > 0 && (
        <FilterChips
          options={suggestions
            .slice(0, MAX_SUGGESTION_COUNT)
            .map((value) => ({ value, label: value }))}
          value={text}
          onChange={(category) => setValue("category", category, { shouldValidate: true })}
        />
      )}
    </>
  );
}
