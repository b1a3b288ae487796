import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MockLocationChip } from "@/components/attendance/MockLocationChip";
import { AppText, Avatar, StatusChip } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/roles";
import { spacing } from "@/constants/theme";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import { useFormatters } from "@/hooks/use-company-time";
import { joinCaption } from "@/utils/caption";
import type { LiveRep } from "@/utils/live-team";

import { PresenceChip } from "./PresenceChip";

/** A position that is less accurate can put the pin on another street. */
const MAX_GOOD_ACCURACY_M = 50;

export function RepCardHeader({ rep: { member, presence } }: { rep: LiveRep }): ReactElement {
  const { formatDistance, formatTime } = useFormatters();
  const territoryName = useTerritoryName(member.territoryId);
  const accuracyM = presence?.accuracyM ?? 0;

  return (
    <View style={styles.header}>
      <Avatar name={member.name} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="section" style={styles.name}>
            {member.name}
          </AppText>
          <PresenceChip presence={presence} />
        </View>
        <AppText variant="caption">
          {joinCaption([
            territoryName ?? ROLE_LABELS[member.role],
            presence && `since ${formatTime(presence.checkInAt)}`,
          ])}
        </AppText>
        {presence?.mocked && <MockLocationChip />}
        {accuracyM > MAX_GOOD_ACCURACY_M && (
          <StatusChip
            icon="crosshairs-question"
            label={`Weak GPS, within ${formatDistance(accuracyM)}`}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.md },
  content: { flex: 1, gap: 2 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
