import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ApprovalCard, type ApprovalControls } from "@/components/approvals/ApprovalCard";
import { ListRow, TintedIcon } from "@/components/ui";
import { CLIENT_TYPES } from "@/constants/clients";
import { sizes, spacing } from "@/constants/theme";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { Client } from "@/types/entities";
import { getPin, hasPin } from "@/utils/client-search";

import { DuplicateBanner } from "./DuplicateBanner";

interface NewClientCardProps {
  client: Client;
  controls: ApprovalControls;
}

export function NewClientCard({ client, controls }: NewClientCardProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const creator = useRecords("members").recordsById.get(client.createdBy ?? "");
  const { label, icon, tone } = CLIENT_TYPES[client.type];
  return (
    <ApprovalCard
      controls={controls}
      subject={client.name}
      memberName={creator?.name ?? "Former member"}
      caption={`${label} · ${formatDateTime(client.enteredAt)}`}
    >
      <View style={styles.row}>
        <ListRow
          leading={<TintedIcon name={icon} tone={tone} size={sizes.touchTarget} />}
          title={client.name}
          subtitle={`${client.address || "No address"}${hasPin(client) ? "" : " · no pin"}`}
          onPress={() => router.push(`/clients/${client.id}`)}
        />
      </View>
      <DuplicateBanner candidate={{ ...client, pin: getPin(client) }} />
    </ApprovalCard>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.md },
});
