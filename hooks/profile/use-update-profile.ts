import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useOutbox } from "@/hooks/session/use-workspace";
import type { Member } from "@/types/entities";
import { getChangedFields } from "@/utils/changed-fields";

/** Confirms itself or shows its failure, and resolves to whether it was saved. */
type UpdateProfile = (member: Member, fields: Pick<Member, "name" | "phone">) => Promise<boolean>;

export function useUpdateProfile(): UpdateProfile {
  const outbox = useOutbox();
  const reportSave = useSaveFeedback();
  return (member, fields) => {
    const write = outbox.update({
      entity: "members",
      record: member,
      payload: getChangedFields(member, fields),
      label: { title: "Profile", detail: fields.name, correctionRoute: "/profile/edit" },
      isCorrection: true,
    });
    return reportSave(write, "Profile saved");
  };
}
