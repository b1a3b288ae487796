import { router } from "expo-router";

import type { ImportKind } from "@/constants/import-kinds";
import { useCurrentMember } from "@/hooks/session/use-workspace";

type ImportAction = { label: string; onPress(): void };

/** The action that opens the import. Only admins have it. */
export function useImportAction(kind: ImportKind): ImportAction | undefined {
  const { role } = useCurrentMember();
  if (role !== "admin") return undefined;
  return { label: "Import a spreadsheet", onPress: () => router.push(`/import/${kind}`) };
}
