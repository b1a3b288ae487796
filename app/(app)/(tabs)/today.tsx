import { router } from "expo-router";
import type { ReactElement } from "react";

import { NotificationBell } from "@/components/notifications/NotificationBell";
import { TodaySections } from "@/components/today/TodaySections";
import { Avatar, TabScreen, Touchable } from "@/components/ui";
import { useCurrentMember, useWorkspace } from "@/hooks/session/use-workspace";
import { useFormatters, useToday } from "@/hooks/use-company-time";

export default function TodayScreen(): ReactElement {
  const workspace = useWorkspace();
  const { name } = useCurrentMember();
  const today = useToday();
  const { formatDate } = useFormatters();
  return (
    <TabScreen
      title="Today"
      eyebrow={formatDate(today, "full")}
      onRefresh={() => workspace.synchronize()}
      actions={
        <>
          <NotificationBell />
          <Touchable aria-label="Your profile" onPress={() => router.push("/profile")}>
            <Avatar name={name} tone="accent" />
          </Touchable>
        </>
      }
    >
      <TodaySections />
    </TabScreen>
  );
}
