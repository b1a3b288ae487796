import type { ReactElement } from "react";

import { TodaySections } from "@/components/today/TodaySections";
import { StackScreen } from "@/components/ui";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useFormatters, useToday } from "@/hooks/use-company-time";

export default function MyDayScreen(): ReactElement {
  const workspace = useWorkspace();
  const today = useToday();
  const { formatDate } = useFormatters();
  return (
    <StackScreen
      title="My day"
      subtitle={formatDate(today, "full")}
      onRefresh={() => workspace.synchronize()}
    >
      <TodaySections />
    </StackScreen>
  );
}
