import { z } from "zod";

import type { DeletionRequest, Member } from "@/types/entities";
import { createTextSchema } from "@/utils/text-schemas";

const MAX_REASON_LENGTH = 2000;

export const deletionRequestSchema = z.object({
  reason: createTextSchema(MAX_REASON_LENGTH).min(1, "Tell your admin why."),
});

export function compareNewestRequestFirst(first: DeletionRequest, second: DeletionRequest): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** `members` is the caller's scope, which is the whole company only for an admin. */
export function isLastAdmin(member: Member, members: readonly Member[]): boolean {
  return (
    member.role === "admin" &&
    !members.some(({ id, role, active }) => id !== member.id && role === "admin" && active)
  );
}

/** A deactivated member counts, because their account and records still exist. */
export function isOnlyMember(member: Member, members: readonly Member[]): boolean {
  return member.role === "admin" && members.every(({ id }) => id === member.id);
}
