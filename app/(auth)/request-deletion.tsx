import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DeletionIntro } from "@/components/data-deletion/DeletionIntro";
import { ErasureScope } from "@/components/data-deletion/ErasureScope";
import { EmailField } from "@/components/forms/EmailField";
import { OnlineFormScreen } from "@/components/forms/OnlineFormScreen";
import { Card, PasswordField, TextField } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { signedOutDeletionSchema } from "@/utils/account-schemas";

/** A deactivated member cannot sign in, so their request carries their credentials. */
export default function RequestDeletionScreen(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const { requestDeletion } = useAccountActions();
  const showToast = useToast();
  const form = useOnlineForm({
    schema: signedOutDeletionSchema,
    defaultValues: { email, password: "", reason: "" },
    onSubmit: async (values) => {
      await requestDeletion(values);
      showToast("Request sent to your admin");
      goBack();
    },
  });
  const { control, setFocus } = form;
  return (
    <OnlineFormScreen title="Data Deletion Request" form={form} submitLabel="Request deletion">
      <Card>
        <DeletionIntro
          icon="account-remove-outline"
          title="Ask to delete your data"
          message="An admin of your former company decides. If they refuse, we email you the reason."
        />
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus("password")} />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus("reason")}
        />
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="Only admins can read this."
          multiline
        />
      </Card>
      <ErasureScope />
    </OnlineFormScreen>
  );
}
