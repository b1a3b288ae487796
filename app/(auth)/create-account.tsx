import type { ReactElement } from "react";

import { EmailField } from "@/components/forms/EmailField";
import { FormIntro } from "@/components/forms/FormIntro";
import { FullNameField } from "@/components/forms/FullNameField";
import { NewPasswordField } from "@/components/forms/NewPasswordField";
import { OnlineFormScreen } from "@/components/forms/OnlineFormScreen";
import { Card } from "@/components/ui";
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
    <OnlineFormScreen title="Create an account" form={form} submitLabel="Create account">
      <Card>
        <FormIntro
          icon="account-plus-outline"
          title="Welcome to Fieldround"
          message="Next you'll create your company, or join one with its code."
        />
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
      </Card>
    </OnlineFormScreen>
  );
}
