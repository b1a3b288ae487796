import { router } from "expo-router";
import type { ReactElement } from "react";

import { DeleteButton } from "@/components/forms/DeleteButton";
import { PhotoGrid } from "@/components/photos";
import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { OfflineRecordBanner } from "@/components/sync/OfflineRecordBanner";
import { UnsentChip } from "@/components/sync/UnsentChip";
import {
  AppText,
  Avatar,
  Banner,
  Card,
  IconButton,
  ListRow,
  RowGroup,
  SectionHeader,
  StackScreen,
} from "@/components/ui";
import { FIELD_REPORT_TYPES } from "@/constants/field-reports";
import { useFieldReportActions } from "@/hooks/field-reports/use-field-report-actions";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useRefusal } from "@/hooks/sync/use-refusal";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { FieldReport } from "@/types/entities";

interface FieldReportDetailProps {
  report: FieldReport;
  onRefresh: () => unknown;
}

export function FieldReportDetail({ report, onRefresh }: FieldReportDetailProps): ReactElement {
  const { id, photoUrls, clientName } = report;
  const { formatDateTime } = useFormatters();
  const { deleteReport } = useFieldReportActions();
  const isOwn = useCurrentMember().id === report.memberId;
  const ownerName = useOwnerName(report);
  const client = useRecords("clients").recordsById.get(report.clientId ?? "");
  const refusal = useRefusal(id);
  return (
    <StackScreen
      title={`${FIELD_REPORT_TYPES[report.type].label} report`}
      subtitle={formatDateTime(report.enteredAt)}
      actions={
        isOwn && (
          <>
            <DeleteButton
              noun="report"
              message="It also disappears for your manager. You can't get it back."
              onDelete={() => deleteReport(report)}
            />
            <IconButton
              icon="pencil-outline"
              label="Edit report"
              onPress={() => router.push(`/field-reports/${id}/edit`)}
            />
          </>
        )
      }
      onRefresh={onRefresh}
    >
      <OfflineRecordBanner ownerId={report.memberId} />
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      <Card>
        <AppText selectable>{report.text}</AppText>
        <LateArrivalNote enteredAt={report.enteredAt} receivedAt={report.receivedAt} />
        <UnsentChip id={id} />
      </Card>
      <RowGroup>
        <ListRow
          leading={<Avatar name={ownerName} />}
          title={ownerName}
          subtitle="Filed this report"
        />
        {clientName !== null && (
          <ListRow
            icon="storefront-outline"
            title={clientName}
            subtitle={client?.address}
            onPress={client && (() => router.push(`/clients/${client.id}`))}
          />
        )}
      </RowGroup>
      {photoUrls.length > 0 && (
        <>
          <SectionHeader title="Photos" />
          <PhotoGrid urls={photoUrls} tileSize={114} />
        </>
      )}
    </StackScreen>
  );
}
