import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Scorecard } from "@/components/targets/Scorecard";
import { useDateParam } from "@/hooks/navigation/use-date-param";
import { getMonthStart } from "@/utils/periods";

export default function ScorecardScreen(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const [date, setDate] = useDateParam("month");
  return <Scorecard memberId={memberId} month={getMonthStart(date)} onMonthChange={setDate} />;
}
