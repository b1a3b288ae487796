import type { ReactElement } from "react";

import { Button, Card, TextField } from "@/components/ui";
import { useDeletionRequestActions } from "@/hooks/data-deletion/use-own-deletion-request";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import type { DeletionRequest } from "@/types/entities";
import { deletionRequestSchema } from "@/utils/data-deletion";

import { DeletionIntro } from "./DeletionIntro";
import { DeletionScreen } from "./DeletionScreen";
import { RequestCard } from "./RequestCard";

const DEFAULT_VALUES = { reason: "" };

interface DeletionRequestFormProps {
  previousRequest: DeletionRequest | undefined;
}

export function DeletionRequestForm({ previousRequest }: DeletionRequestFormProps): ReactElement {
  const { createRequest } = useDeletionRequestActions();
  const { form, clearDraft } = useDraftForm({
    draftKey: "deletion-request/new",
    schema: deletionRequestSchema,
    defaultValues: DEFAULT_VALUES,
  });
  const submit = form.handleSubmit(async ({ reason }) => {
    if (await createRequest(reason)) clearDraft();
  });
  return (
    <DeletionScreen
      footer={
        <Button
          label="Request deletion"
          isLoading={form.formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      {previousRequest && <RequestCard request={previousRequest} title="Your last request" />}
      <Card>
        {!previousRequest && (
          <DeletionIntro
            icon="account-remove-outline"
            title="Ask to delete your data"
            message="An admin of your company decides. Nothing changes until then."
          />
        )}
        <TextField
          control={form.control}
          name="reason"
          label={previousRequest ? "Reason for a new request" : "Reason"}
          placeholder="I'm leaving the company"
          hint="Only admins can read this."
          multiline
        />
      </Card>
    </DeletionScreen>
  );
}
