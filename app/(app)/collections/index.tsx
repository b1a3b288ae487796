import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Collections } from "@/components/collections/Collections";

export default function CollectionsScreen(): ReactElement {
  const { view } = useLocalSearchParams<{ view?: string }>();
  return <Collections initialView={view === "owed" ? "owed" : "collected"} />;
}
