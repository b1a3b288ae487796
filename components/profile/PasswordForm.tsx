import type { ReactElement } from "react";

import { NewPasswordField } from "@/components/forms/NewPasswordField";
import { OnlineFormScreen } from "@/components/forms/OnlineFormScreen";
import { AppText, PasswordField } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { changePasswordSchema } from "@/utils/account-schemas";

export function PasswordForm(): ReactElement {
  const { changePassword } = useAccountActions();
  const showToast = useToast();
  const form = useOnlineForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    onSubmit: async (fields) => {
      await changePassword(fields);
      showToast("Password changed");
      goBack();
    },
  });
  return (
    <OnlineFormScreen
      title="Change password"
      form={form}
      submitLabel="Save password"
      hasDiscardPrompt={false}
    >
      <AppText color="textSecondary">
        You stay signed in here. Every other phone is signed out at once.
      </AppText>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submit}
      />
    </OnlineFormScreen>
  );
}
