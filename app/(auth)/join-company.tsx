import type { ReactElement } from "react";

import { AuthFormScreen } from "@/components/auth/AuthFormScreen";
import { TextField } from "@/components/ui";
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
    <AuthFormScreen
      title="Join a company"
      message="Your code is in your invitation email, or your manager can share one."
      form={form}
      submitLabel="Join"
    >
      <TextField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        icon="key-outline"
        placeholder="ABCD2345"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </AuthFormScreen>
  );
}
