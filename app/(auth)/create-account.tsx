import { router } from "expo-router";
import type { ReactElement } from "react";

import { AuthFormScreen } from "@/components/auth/AuthFormScreen";
import { LinkPrompt } from "@/components/auth/LinkPrompt";
import { DiscardPrompt } from "@/components/forms/DiscardPrompt";
import { EmailField } from "@/components/forms/EmailField";
import { FullNameField } from "@/components/forms/FullNameField";
import { NewPasswordField } from "@/components/forms/NewPasswordField";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { createAccountSchema } from "@/utils/account-schemas";

export default function CreateAccountScreen(): ReactElement {
  const form = useOnlineForm({
    schema: createAccountSchema,
    defaultValues: { name: "", email: "", password: "" },
    onSubmit: useAccountActions().createAccount,
  });
  return (
    <AuthFormScreen
      title="Create an account"
      message="Next you'll create your company, or join one with its code."
      form={form}
      submitLabel="Create account"
      footer={
        <LinkPrompt
          question="Already have one?"
          action={{ label: "Sign in", onPress: () => router.dismissTo("/sign-in") }}
        />
      }
    >
      <FullNameField
        control={form.control}
        name="name"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={form.submit}
      />

      <DiscardPrompt hasUnsavedEdits={form.hasUnsavedEdits} />
    </AuthFormScreen>
  );
}
