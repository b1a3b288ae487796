import type { ReactElement } from "react";

import { OnlineSubmit } from "@/components/forms/OnlineSubmit";
import { AppText, Button, PasswordField, Sheet } from "@/components/ui";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { deleteAccountSchema } from "@/utils/account-schemas";

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
}

/** Deletes an account without a company, or a company's only member with the company. */
export function DeleteAccountSheet({
  message,
  ...sheetProps
}: DeleteAccountSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} hasForm>
      <AppText color="textSecondary">{message}</AppText>
      <PasswordConfirmation />
      <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

function PasswordConfirmation(): ReactElement {
  const { deleteAccount } = useAccountActions();
  const form = useOnlineForm({
    schema: deleteAccountSchema,
    defaultValues: { password: "" },
    onSubmit: deleteAccount,
  });
  return (
    <>
      <PasswordField control={form.control} name="password" label="Your password" />
      <OnlineSubmit label="Delete for good" variant="danger" form={form} />
    </>
  );
}
