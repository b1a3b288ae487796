import { router } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, ListRow, RowGroup, StackScreen } from "@/components/ui";
import { CLIENT_TYPE_OPTIONS, CLIENT_TYPES } from "@/constants/clients";
import { useRecords } from "@/hooks/records/use-records";
import type { AuditTemplate } from "@/types/entities";
import { formatCount } from "@/utils/formatters";

const TITLE = "Audit templates";

function describeTemplate({ productIds, questions }: AuditTemplate): string {
  return `${formatCount(productIds.length, "product")} · ${formatCount(questions.length, "question")}`;
}

export function AuditTemplateList(): ReactElement {
  const { records, ...readState } = useRecords("audit-templates");
  if (readState.isLoading || readState.error) {
    return <RecordPlaceholder title={TITLE} subject="the templates" {...readState} />;
  }
  return (
    <StackScreen title={TITLE} onRefresh={readState.refresh}>
      <SyncBanner />
      <AppText color="textSecondary">
        Choose what reps check on the shelf at each type of client. A type with no template has no
        shelf audit.
      </AppText>
      <RowGroup>
        {CLIENT_TYPE_OPTIONS.map(({ value: type, label }) => {
          const template = records.find(({ clientType }) => clientType === type);
          return (
            <ListRow
              key={type}
              icon={CLIENT_TYPES[type].icon}
              tone={template ? CLIENT_TYPES[type].tone : "neutral"}
              title={label}
              subtitle={template ? describeTemplate(template) : "No template yet"}
              onPress={() => router.push(`/audit-templates/${type}`)}
            >
              {template && <UnsentChip id={template.id} />}
            </ListRow>
          );
        })}
      </RowGroup>
    </StackScreen>
  );
}
