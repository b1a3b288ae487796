import type { ReactElement } from "react";

import { AppText, RowGroup, SectionHeader } from "@/components/ui";
import { usePendingChanges } from "@/hooks/records/use-pending-changes";
import type { Task } from "@/types/entities";

import { CommentComposer } from "./CommentComposer";
import { CommentRow } from "./CommentRow";

export function TaskThread({ task }: { task: Task }): ReactElement {
  const unsentComments = usePendingChanges("tasks").flatMap((it) => it.appends?.comments ?? []);
  return (
    <>
      <SectionHeader title="Comments" />
      {task.comments.length === 0 ? (
        <AppText variant="caption">Ask a question, or share progress with a photo.</AppText>
      ) : (
        <RowGroup>
          {task.comments.map((comment) => (
            <CommentRow
              key={comment.id}
              comment={comment}
              isUnsent={unsentComments.includes(comment)}
            />
          ))}
        </RowGroup>
      )}
      <CommentComposer task={task} />
    </>
  );
}
