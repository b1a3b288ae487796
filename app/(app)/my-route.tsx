import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { DaySelector } from "@/components/calendar/DaySelector";
import { StackScreen } from "@/components/ui";
import { MyRoute } from "@/components/visits/MyRoute";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { listRouteDates } from "@/utils/visits";

export default function MyRouteScreen(): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatters();
  const params = useLocalSearchParams<{ date?: string }>();
  const dates = listRouteDates(today);
  const [chosenDate, setChosenDate] = useState(params.date);
  const date = dates.find((candidate) => candidate === chosenDate) ?? today;
  return (
    <StackScreen
      title="My route"
      subtitle={formatDate(date, "full")}
      toolbar={<DaySelector dates={dates} value={date} onChange={setChosenDate} />}
      isScrollable={false}
    >
      <MyRoute date={date} />
    </StackScreen>
  );
}
