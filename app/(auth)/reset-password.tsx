import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AuthFormScreen } from "@/components/auth/AuthFormScreen";
import { NewPasswordField } from "@/components/forms/NewPasswordField";
import { TextField } from "@/components/ui";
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
    <AuthFormScreen
      title="Check your email"
      message={`If ${email} has an account, a code with 6 digits is on its way.`}
      form={form}
      submitLabel="Save and sign in"
    >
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
    </AuthFormScreen>
  );
}
