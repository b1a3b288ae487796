import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EmailField } from "@/components/forms/EmailField";
import { FormIntro } from "@/components/forms/FormIntro";
import { OnlineFormScreen } from "@/components/forms/OnlineFormScreen";
import { Card } from "@/components/ui";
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
    <OnlineFormScreen
      title="Forgot password"
      form={form}
      submitLabel="Send code"
      hasDiscardPrompt={false}
    >
      <Card>
        <FormIntro
          icon="lock-reset"
          title="Get back in"
          message="We'll email you a code to set a new password."
        />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
      </Card>
    </OnlineFormScreen>
  );
}
