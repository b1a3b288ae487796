import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RepDay } from "@/components/timeline/RepDay";
import { useDateParam } from "@/hooks/navigation/use-date-param";
import { useCurrentMember } from "@/hooks/session/use-workspace";

export default function RepDayScreen(): ReactElement {
  const currentMember = useCurrentMember();
  const { memberId = currentMember.id } = useLocalSearchParams<{ memberId?: string }>();
  const [date, setDate] = useDateParam("date");
  return <RepDay memberId={memberId} date={date} onDateChange={setDate} />;
}
