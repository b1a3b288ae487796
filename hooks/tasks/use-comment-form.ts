import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { MAX_COMMENT_LENGTH } from "@/constants/tasks";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { Task } from "@/types/entities";
import { createTextSchema } from "@/utils/text-schemas";

const commentSchema = z
  .object({ text: createTextSchema(MAX_COMMENT_LENGTH), photoUrls: z.array(z.string()) })
  .refine(({ text, photoUrls }) => text !== "" || photoUrls.length > 0, {
    path: ["text"],
    message: "Write something or add a photo.",
  });

type CommentFields = z.infer<typeof commentSchema>;

const EMPTY_COMMENT: CommentFields = { text: "", photoUrls: [] };

interface CommentForm {
  form: UseFormReturn<CommentFields, unknown, CommentFields>;
  submit(): void;
}

/** A comment is appended, so that it never replaces one that a colleague wrote meanwhile. */
export function useCommentForm(task: Task): CommentForm {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();
  const { form, clearDraft } = useDraftForm({
    draftKey: `task/${task.id}/comment`,
    schema: commentSchema,
    defaultValues: EMPTY_COMMENT,
  });

  async function saveComment(fields: CommentFields): Promise<void> {
    const payload = { ...fields, id: createUuid() };
    const enteredAt = outbox.getEntryTime();
    const comment = { ...payload, by: member.id, byName: member.name, at: enteredAt };
    const write = outbox.runAction({
      entity: "tasks",
      recordId: task.id,
      path: `/tasks/${task.id}/comments`,
      label: { title: `Comment on ${task.title}`, detail: fields.text || "Photo" },
      payload,
      enteredAt,
      changes: [{ entity: "tasks", id: task.id, op: "update", appends: { comments: [comment] } }],
    });
    if (!(await reportSave(write, "Comment added"))) return;
    form.reset(EMPTY_COMMENT);
    clearDraft();
  }

  return { form, submit: () => void form.handleSubmit(saveComment)() };
}
