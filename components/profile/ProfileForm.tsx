import { useState, type ReactElement } from "react";

import { FullNameField } from "@/components/forms/FullNameField";
import { Button, Card, StackScreen, TextField } from "@/components/ui";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { profileSchema } from "@/utils/account-schemas";
import { getChangedFields } from "@/utils/changed-fields";

export function ProfileForm(): ReactElement {
  // Changes are relative to the member as the form opened it, so that a sync is not reverted.
  const [member] = useState(useCurrentMember());
  const outbox = useOutbox();
  const reportSave = useSaveFeedback();
  const { form, clearDraft } = useDraftForm({
    draftKey: "profile",
    schema: profileSchema,
    defaultValues: { name: member.name, phone: member.phone ?? "" },
  });

  const saveProfile = form.handleSubmit(async (fields) => {
    const write = outbox.update({
      entity: "members",
      record: member,
      payload: getChangedFields(member, fields),
      label: { title: "Profile", detail: fields.name, correctionRoute: "/profile/edit" },
      isCorrection: true,
    });
    if (!(await reportSave(write, "Profile saved"))) return;
    clearDraft();
    goBack();
  });

  return (
    <StackScreen
      title="Name and phone"
      footer={
        <Button
          label="Save"
          isLoading={form.formState.isSubmitting}
          onPress={() => void saveProfile()}
        />
      }
    >
      <Card>
        <FullNameField
          control={form.control}
          name="name"
          onSubmitEditing={() => form.setFocus("phone")}
        />
        <TextField
          control={form.control}
          name="phone"
          label="Phone"
          icon="phone-outline"
          placeholder="Optional"
          hint="Your managers can call you on it from Fieldround."
          autoComplete="tel"
          inputMode="tel"
        />
      </Card>
    </StackScreen>
  );
}
