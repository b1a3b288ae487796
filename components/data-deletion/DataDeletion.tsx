import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useOwnDeletionRequest } from "@/hooks/data-deletion/use-own-deletion-request";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useTeam } from "@/hooks/team/use-team";
import { isOnlyMember } from "@/utils/data-deletion";

import { CompanyDeletion } from "./CompanyDeletion";
import { DeletionRequestForm } from "./DeletionRequestForm";
import { PendingRequest } from "./PendingRequest";

export function DataDeletion(): ReactElement {
  const member = useCurrentMember();
  const team = useTeam();
  const { request, isLoading, error, refresh } = useOwnDeletionRequest();
  const readError = error ?? team.error;

  if (readError || isLoading || team.isLoading) {
    return (
      <RecordPlaceholder
        title="Data Deletion Request"
        subject="your request"
        error={readError}
        refresh={refresh}
      />
    );
  }
  if (isOnlyMember(member, team.members)) return <CompanyDeletion />;
  if (request?.status === "pending") return <PendingRequest request={request} />;
  return <DeletionRequestForm previousRequest={request} />;
}
