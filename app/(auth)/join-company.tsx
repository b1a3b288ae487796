import type { ReactElement } from "react";

import { FormIntro } from "@/components/forms/FormIntro";
import { OnlineFormScreen } from "@/components/forms/OnlineFormScreen";
import { Card, TextField } from "@/components/ui";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { joinCompanySchema } from "@/utils/account-schemas";

export default function JoinCompanyScreen(): ReactElement {
  const form = useOnlineForm({
    schema: joinCompanySchema,
    defaultValues: { inviteCode: "" },
    onSubmit: useAccountActions().joinCompany,
  });
  return (
    <OnlineFormScreen
      title="Join a company"
      form={form}
      submitLabel="Join"
      hasDiscardPrompt={false}
    >
      <Card>
        <FormIntro
          icon="account-group-outline"
          title="Enter your code"
          message="It's in your invitation email, or your manager can share one."
        />
        <TextField
          control={form.control}
          name="inviteCode"
          label="Invite code"
          icon="key-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Card>
    </OnlineFormScreen>
  );
}
