import type { Member } from "@/types/entities";

export interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}
