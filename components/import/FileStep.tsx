import type { ReactElement } from "react";

import { AppText, Button, HeroCard, ListRow, RowGroup } from "@/components/ui";
import { IMPORT_KINDS, type ImportKind } from "@/constants/import-kinds";
import { useCsvExport } from "@/hooks/files/use-csv-export";

import { SheetIllustration } from "./SheetIllustration";

export function FileStep({ kind }: { kind: ImportKind }): ReactElement {
  const { listName, sampleRows, requiredColumnsHint, matchingHint } = IMPORT_KINDS[kind];
  const { exportCsv, isExporting } = useCsvExport();
  return (
    <>
      <HeroCard>
        <AppText role="heading" variant="section" color="onHero">
          Use the list you already have
        </AppText>
        <AppText color="onHeroSecondary">
          An Excel (.xlsx) or CSV file of up to 50,000 rows and 10 MB.
        </AppText>
        <SheetIllustration rows={sampleRows} />
        <Button
          label="Get the template"
          icon="tray-arrow-down"
          variant="onHero"
          size="compact"
          isLoading={isExporting}
          onPress={() =>
            exportCsv({ name: `${listName} template`, path: `/imports/${kind}/template` })
          }
        />
      </HeroCard>
      <RowGroup>
        <ListRow icon="table-column" title="Any column order" subtitle={requiredColumnsHint} />
        <ListRow icon="content-duplicate" title="No duplicates" subtitle={matchingHint} />
        <ListRow
          icon="eye-check-outline"
          title="You check first"
          subtitle="Nothing is saved until you confirm. Importing needs a connection."
        />
      </RowGroup>
    </>
  );
}
