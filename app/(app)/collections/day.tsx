import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CollectionDay, type CollectionDayParams } from "@/components/collections/CollectionDay";

export default function CollectionDayScreen(): ReactElement {
  const { memberId, date } = useLocalSearchParams<CollectionDayParams>();
  return <CollectionDay memberId={memberId} date={date} />;
}
