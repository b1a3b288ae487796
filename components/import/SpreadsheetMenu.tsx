import { useState, type ReactElement } from "react";

import { IconButton, MenuSheet, type MenuAction } from "@/components/ui";
import { IMPORT_KINDS, type ImportKind } from "@/constants/import-kinds";
import { useToast } from "@/hooks/feedback/use-toast";
import { useCsvExport } from "@/hooks/files/use-csv-export";
import { useImportAction } from "@/hooks/import/use-import-action";

interface SpreadsheetMenuProps {
  kind: ImportKind;
  hasRecords: boolean;
}

/** A list's header button for import and export. Only admins see it. */
export function SpreadsheetMenu({ kind, hasRecords }: SpreadsheetMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const importAction = useImportAction(kind);
  const { exportCsv, isExporting } = useCsvExport();
  const showToast = useToast();
  if (!importAction) return null;

  const exportAction: MenuAction = {
    label: "Export to CSV",
    icon: "file-export-outline",
    description: `All ${kind}, to edit and import again`,
    onPress() {
      showToast("Preparing your file", { tone: "info" });
      exportCsv({ name: IMPORT_KINDS[kind].listName, path: `/exports/${kind}` });
    },
  };
  const actions: MenuAction[] = [
    {
      ...importAction,
      icon: "file-import-outline",
      description: `Add or update ${kind} from Excel or CSV`,
    },
    ...(hasRecords ? [exportAction] : []),
  ];
  return (
    <>
      <IconButton
        icon="file-table-outline"
        label="Import or export"
        isDisabled={isExporting}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Import or export"
        actions={actions}
      />
    </>
  );
}
