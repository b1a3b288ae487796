import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ImportScreen } from "@/components/import/ImportScreen";
import { isImportKind } from "@/constants/import-kinds";

export default function ImportRoute(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return isImportKind(kind) ? <ImportScreen key={kind} kind={kind} /> : <Redirect href="/" />;
}
