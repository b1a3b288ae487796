import type { ReactElement } from "react";

import { Leaderboard } from "@/components/targets/Leaderboard";
import { useDateParam } from "@/hooks/navigation/use-date-param";
import { getMonthStart } from "@/utils/periods";

export default function LeaderboardScreen(): ReactElement {
  const [date, setDate] = useDateParam("month");
  return <Leaderboard month={getMonthStart(date)} onMonthChange={setDate} />;
}
