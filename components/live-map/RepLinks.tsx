import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { openRepDay } from "@/components/timeline/open-rep-day";
import { Button, ButtonRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useToday } from "@/hooks/use-company-time";

export function RepLinks({ memberId }: { memberId: string }): ReactElement {
  const today = useToday();
  return (
    <View style={{ paddingBottom: spacing.sm }}>
      <ButtonRow>
        <Button
          label="Day timeline"
          variant="secondary"
          size="compact"
          onPress={() => openRepDay(memberId, today)}
        />
        <Button
          label="Scorecard"
          variant="secondary"
          size="compact"
          onPress={() => router.push(`/scorecards/${memberId}`)}
        />
      </ButtonRow>
    </View>
  );
}
