import type { ReactElement } from "react";

import { KEPT_MEMBER_DATA, REMOVED_MEMBER_DATA } from "@/constants/data-deletion";

import { DataCategoryList } from "./DataCategoryList";

/** What the erasure of a member removes, and what it keeps. */
export function ErasureScope(): ReactElement {
  return (
    <>
      <DataCategoryList title="Deleted for good" categories={REMOVED_MEMBER_DATA} tone="danger" />
      <DataCategoryList title="Kept without your name" categories={KEPT_MEMBER_DATA} tone="info" />
    </>
  );
}
