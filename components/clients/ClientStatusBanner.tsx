import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import type { Client } from "@/types/entities";

/** Explains a client that is archived, rejected or in review. Renders nothing for any other. */
export function ClientStatusBanner({ client }: { client: Client }): ReactElement | null {
  if (client.archived) {
    const cause = client.status === "rejected" ? "Rejected in review and archived" : "Archived";
    return (
      <Banner
        tone="neutral"
        icon="archive-outline"
        message={`${cause}. Its visits and orders are kept.`}
      />
    );
  }
  if (client.status !== "pending") return null;
  return (
    <Banner
      tone="info"
      icon="clock-outline"
      message="Waiting for a manager's review. It can be used meanwhile."
    />
  );
}
