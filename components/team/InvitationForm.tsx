import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { EmailField } from "@/components/forms/EmailField";
import { OnlineFormScreen } from "@/components/forms/OnlineFormScreen";
import { ChoiceField, SectionHeader, SelectField } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useCompany, useCurrentMember } from "@/hooks/session/use-workspace";
import { useInvitationActions } from "@/hooks/team/use-invitation-actions";
import { useManagerOptions } from "@/hooks/team/use-manager-options";
import { useTerritoryOptions } from "@/hooks/territories/use-territory-options";
import { invitationSchema } from "@/utils/account-schemas";

import { InviteCodeCard } from "./InviteCodeCard";
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from "./role-options";

export function InvitationForm(): ReactElement {
  const { inviteCode } = useCompany();
  const { id: currentMemberId } = useCurrentMember();
  const { sendInvitation } = useInvitationActions();
  const territoryOptions = useTerritoryOptions();
  const managerOptions = useManagerOptions();
  const showToast = useToast();
  const form = useOnlineForm({
    schema: invitationSchema,
    defaultValues: { email: "", role: "rep", territoryId: null, managerId: currentMemberId },
    onSubmit: async (fields) => {
      await sendInvitation(fields);
      showToast("Invitation sent");
      goBack();
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: "role" });
  return (
    <OnlineFormScreen title="Invite someone" form={form} submitLabel="Send invitation">
      <EmailField
        control={control}
        name="email"
        placeholder="name@example.com"
        autoComplete="off"
        hint="They get a code that works once, for 7 days."
        returnKeyType="done"
      />
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_DESCRIPTIONS[role]}
      />
      {territoryOptions.length > 0 && (
        <SelectField
          control={control}
          name="territoryId"
          label="Territory"
          placeholder="No territory"
          options={territoryOptions}
          isClearable
        />
      )}
      <SelectField
        control={control}
        name="managerId"
        label="Reports to"
        placeholder="Nobody"
        options={managerOptions}
        isClearable
      />

      {inviteCode !== null && (
        <>
          <SectionHeader title="Or invite many reps at once" />
          <InviteCodeCard inviteCode={inviteCode} />
        </>
      )}
    </OnlineFormScreen>
  );
}
