import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui";
import { CLIENT_TYPES } from "@/constants/clients";
import { useDistributorStock } from "@/hooks/distributors/use-distributor-stock";
import { useLastCountText } from "@/hooks/distributors/use-last-count-text";
import type { Client } from "@/types/entities";

interface DistributorRowProps {
  distributor: Client;
  /** Replaces the distributor's name. */
  title?: string;
}

/** Opens the distributor's detail screen. */
export function DistributorRow({ distributor, title }: DistributorRowProps): ReactElement {
  const { levels } = useDistributorStock(distributor.id);
  const { icon, tone } = CLIENT_TYPES.distributor;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title ?? distributor.name}
      subtitle={useLastCountText(levels.values())}
      onPress={() => router.push(`/distributors/${distributor.id}`)}
    />
  );
}
