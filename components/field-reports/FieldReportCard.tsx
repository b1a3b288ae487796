import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoThumbnail } from "@/components/photos";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Avatar, Card, CardHeader, StatusChip, TintedIcon } from "@/components/ui";
import { FIELD_REPORT_TYPES } from "@/constants/field-reports";
import { spacing } from "@/constants/theme";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { FieldReport } from "@/types/entities";

const MAX_THUMBNAIL_COUNT = 3;

interface FieldReportCardProps {
  report: FieldReport;
  /** For a list of several members' reports. */
  showsOwner?: boolean;
}

export function FieldReportCard({ report, showsOwner }: FieldReportCardProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const ownerName = useOwnerName(report);
  const { label, icon, tone } = FIELD_REPORT_TYPES[report.type];
  const { id, photoUrls, clientName } = report;
  const hiddenPhotoCount = photoUrls.length - MAX_THUMBNAIL_COUNT;
  return (
    <Card onPress={() => router.push(`/field-reports/${id}`)}>
      <CardHeader
        leading={showsOwner ? <Avatar name={ownerName} /> : <TintedIcon name={icon} tone={tone} />}
        title={showsOwner ? ownerName : label}
        subtitle={formatDateTime(report.enteredAt)}
        trailing={showsOwner && <StatusChip label={label} tone={tone} />}
      />
      <AppText numberOfLines={4}>{report.text}</AppText>
      {photoUrls.length > 0 && (
        <View style={styles.row}>
          {photoUrls.slice(0, MAX_THUMBNAIL_COUNT).map((url) => (
            <PhotoThumbnail key={url} url={url} size={64} />
          ))}
          {hiddenPhotoCount > 0 && <AppText variant="caption">+{hiddenPhotoCount}</AppText>}
        </View>
      )}
      {clientName ? <StatusChip icon="storefront-outline" label={clientName} /> : null}
      <UnsentChip id={id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
});
