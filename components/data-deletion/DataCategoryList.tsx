import type { ReactElement } from "react";

import { ListRow, RowGroup, SectionHeader } from "@/components/ui";
import type { DataCategory } from "@/constants/data-deletion";
import type { Tone } from "@/constants/theme";

interface DataCategoryListProps {
  title: string;
  categories: readonly DataCategory[];
  tone: Tone;
}

export function DataCategoryList({ title, categories, tone }: DataCategoryListProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {categories.map((category) => (
          <ListRow key={category.title} {...category} tone={tone} />
        ))}
      </RowGroup>
    </>
  );
}
