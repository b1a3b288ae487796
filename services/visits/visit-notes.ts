import type { Workspace } from "@/services/workspace";
import type { Visit } from "@/types/entities";

/** A substitute keeps the key of the visit that it replaced, under which typing may have begun. */
export function getNotesDraftKey(visit: Visit): string {
  return `visit-notes/${visit.sourceVisitId ?? visit.id}`;
}

/**
 * Moves the stored draft of the notes into the outbox. Each keystroke is stored as the draft, so a
 * note needs one outbox item and still survives an app kill.
 */
export async function submitNotesDraft(workspace: Workspace, visit: Visit): Promise<void> {
  const { drafts, outbox, records } = workspace;
  const key = getNotesDraftKey(visit);
  // `load` resolves after the keystrokes that are still being stored.
  await drafts.load();
  const draft = drafts.values.get(key);
  if (!draft) return;
  const record = records.getSnapshot("visits").recordsById.get(visit.id) ?? visit;
  const notes = (draft.value as string).trim();
  if (notes !== record.notes) {
    const label = { title: "Visit notes", detail: visit.clientName };
    await outbox.update({ entity: "visits", label, record, payload: { notes } });
  }
  await drafts.change(() => ({ remove: drafts.values.get(key) === draft ? [key] : [] }));
}
