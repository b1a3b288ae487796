import { router } from "expo-router";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useLikelyDuplicate } from "@/hooks/clients/use-likely-duplicate";
import { useFormatters } from "@/hooks/use-company-time";
import type { DuplicateCandidate } from "@/utils/duplicate-clients";

/** Names and opens the client that `candidate` probably repeats. Renders nothing without one. */
export function DuplicateBanner({
  candidate,
}: {
  candidate: DuplicateCandidate;
}): ReactElement | null {
  const { formatDistance } = useFormatters();
  const duplicate = useLikelyDuplicate(candidate);
  if (!duplicate) return null;

  const { client, reason } = duplicate;
  const name = client.archived ? `${client.name} (archived)` : client.name;
  const evidence =
    reason === "nearby"
      ? `is ${formatDistance(duplicate.distanceM)} away`
      : `has the same ${reason === "samePhone" ? "phone number" : "name"}`;
  return (
    <Banner
      tone="warning"
      icon="content-duplicate"
      message={`Possible duplicate: ${name} ${evidence}`}
      onPress={() => router.push(`/clients/${client.id}`)}
    />
  );
}
