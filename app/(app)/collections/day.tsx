import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CollectionDay, type CollectionDayParams } from "@/components/collections/CollectionDay";
import { useDateParam } from "@/hooks/navigation/use-date-param";
import { useCurrentMember } from "@/hooks/session/use-workspace";

export default function CollectionDayScreen(): ReactElement {
  const currentMember = useCurrentMember();
  const { memberId = currentMember.id } = useLocalSearchParams<Partial<CollectionDayParams>>();
  const [date] = useDateParam("date");
  return <CollectionDay memberId={memberId} date={date} />;
}
