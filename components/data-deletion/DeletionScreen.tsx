import type { ReactElement, ReactNode } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { Banner, StackScreen } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useTeam } from "@/hooks/team/use-team";
import { isLastAdmin } from "@/utils/data-deletion";

import { ErasureScope } from "./ErasureScope";

interface DeletionScreenProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Shows the request's form or state, followed by what an erasure removes and keeps. */
export function DeletionScreen({ footer, children }: DeletionScreenProps): ReactElement {
  const member = useCurrentMember();
  const { members } = useTeam();
  return (
    <StackScreen title="Data Deletion Request" footer={footer}>
      <SyncBanner />
      {isLastAdmin(member, members) && (
        <Banner
          tone="warning"
          message="You're the only admin. Make a colleague an admin in Team, so that your request can be completed."
        />
      )}
      {children}
      <ErasureScope />
    </StackScreen>
  );
}
