import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AuthFormScreen } from "@/components/auth/AuthFormScreen";
import { EmailField } from "@/components/forms/EmailField";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { forgotPasswordSchema } from "@/utils/account-schemas";

export default function ForgotPasswordScreen(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const { requestPasswordReset } = useAccountActions();
  const form = useOnlineForm({
    schema: forgotPasswordSchema,
    defaultValues: { email },
    onSubmit: async (values) => {
      await requestPasswordReset(values);
      router.push({ pathname: "/reset-password", params: values });
    },
  });
  return (
    <AuthFormScreen
      title="Forgot password"
      message="We'll email you a code to set a new one."
      form={form}
      submitLabel="Send code"
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthFormScreen>
  );
}
