import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FormIntro } from "@/components/forms/FormIntro";
import { NewPasswordField } from "@/components/forms/NewPasswordField";
import { OnlineFormScreen } from "@/components/forms/OnlineFormScreen";
import { Card, TextField } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { describeError } from "@/services/api/error-messages";
import { resetPasswordSchema } from "@/utils/account-schemas";

export default function ResetPasswordScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetPasswordForm email={email} /> : <Redirect href="/forgot-password" />;
}

function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const { requestPasswordReset, resetPassword } = useAccountActions();
  const showToast = useToast();
  const form = useOnlineForm({
    schema: resetPasswordSchema,
    defaultValues: { code: "", password: "" },
    onSubmit: async (values) => {
      await resetPassword({ email, ...values });
      showToast("Password changed");
    },
  });

  function resendCode(): void {
    requestPasswordReset({ email }).then(
      () => showToast("New code sent"),
      (error) => showToast(describeError(error), { tone: "error" }),
    );
  }

  return (
    <OnlineFormScreen
      title="Reset password"
      form={form}
      submitLabel="Save and sign in"
      hasDiscardPrompt={false}
    >
      <Card>
        <FormIntro
          icon="email-check-outline"
          title="Check your email"
          message={`If ${email} has an account, a 6-digit code is on its way.`}
        />
        <TextField
          control={form.control}
          name="code"
          label="Code"
          labelAction={{ label: "Send again", onPress: resendCode }}
          icon="key-outline"
          autoComplete="one-time-code"
          inputMode="numeric"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label="New password"
          onSubmitEditing={form.submit}
        />
      </Card>
    </OnlineFormScreen>
  );
}
