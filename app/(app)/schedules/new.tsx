import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";

import { ScheduleForm } from "@/components/schedules/ScheduleForm";

const paramsSchema = z.object({
  memberId: z.string().optional().catch(undefined),
  date: z.iso.date().optional().catch(undefined),
  clientIds: z
    .string()
    .transform((text) => text.split(",").filter(Boolean))
    .catch([]),
});

export default function NewScheduleScreen(): ReactElement {
  return <ScheduleForm prefill={paramsSchema.parse(useLocalSearchParams())} />;
}
