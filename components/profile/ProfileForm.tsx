import { useState, type ReactElement } from "react";

import { DraftFormScreen } from "@/components/forms/DraftFormScreen";
import { FullNameField } from "@/components/forms/FullNameField";
import { TextField } from "@/components/ui";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { useUpdateProfile } from "@/hooks/profile/use-update-profile";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { profileSchema } from "@/utils/account-schemas";

export function ProfileForm(): ReactElement {
  // Changes are relative to the member as the form opened it, so that a sync is not reverted.
  const [member] = useState(useCurrentMember());
  const updateProfile = useUpdateProfile();
  const draftForm = useDraftForm({
    draftKey: "profile",
    schema: profileSchema,
    defaultValues: { name: member.name, phone: member.phone ?? "" },
  });
  const { control, setFocus } = draftForm.form;
  return (
    <DraftFormScreen
      title="Name and phone"
      draftForm={draftForm}
      recordId={member.id}
      submitLabel="Save"
      onSave={(fields) => updateProfile(member, fields)}
    >
      <FullNameField control={control} name="name" onSubmitEditing={() => setFocus("phone")} />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        icon="phone-outline"
        placeholder="Optional"
        hint="Your managers can call you on it from Fieldround."
        autoComplete="tel"
        inputMode="tel"
      />
    </DraftFormScreen>
  );
}
