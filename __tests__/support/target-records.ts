import type { Member, MonthResult, Target } from "@/types/entities";

import { DEFAULT_TIME } from "./records";

export function buildTarget(member: Member, fields: Partial<Target> = {}): Target {
  return {
    id: crypto.randomUUID(),
    revision: 1,
    memberId: member.id,
    enteredAt: DEFAULT_TIME,
    receivedAt: DEFAULT_TIME,
    month: "2027-03-01",
    orderValue: "3100.00",
    visitCount: 62,
    ...fields,
  };
}

export function buildResult(member: Member, fields: Partial<MonthResult> = {}): MonthResult {
  return {
    memberId: member.id,
    month: "2027-03-01",
    orderValue: "0.00",
    visitCount: 0,
    orderValueTarget: null,
    visitCountTarget: null,
    ...fields,
  };
}
