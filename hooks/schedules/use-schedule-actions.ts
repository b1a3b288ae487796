import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { Schedule } from "@/types/entities";
import { getChangedFields } from "@/utils/changed-fields";
import type { ScheduleFields } from "@/utils/schedules";

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface ScheduleActions {
  createSchedule(fields: ScheduleFields): Promise<boolean>;
  updateSchedule(schedule: Schedule, fields: ScheduleFields): Promise<boolean>;
  setActive(schedule: Schedule, active: boolean): Promise<boolean>;
  deleteSchedule(schedule: Schedule): Promise<boolean>;
}

const entity = "schedules";

function createLabel(title: string, id: string, name: string): ItemLabel {
  return { title, detail: name, correctionRoute: `/schedules/${id}` };
}

export function useScheduleActions(): ScheduleActions {
  const outbox = useOutbox();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  function createSchedule(fields: ScheduleFields): Promise<boolean> {
    const payload = { ...fields, id: createUuid() };
    const enteredAt = outbox.getEntryTime();
    const record = { ...payload, active: true, enteredAt, receivedAt: enteredAt };
    const label = createLabel("New schedule", payload.id, fields.name);
    return reportSave(outbox.create({ entity, label, payload, record }), "Schedule saved");
  }

  async function updateSchedule(record: Schedule, fields: ScheduleFields): Promise<boolean> {
    const payload = getChangedFields(record, fields);
    if (Object.keys(payload).length === 0) return true;
    const label = createLabel("Schedule", record.id, fields.name);
    const write = outbox.update({ entity, label, record, payload, isCorrection: true });
    return reportSave(write, "Schedule saved");
  }

  function setActive(record: Schedule, active: boolean): Promise<boolean> {
    const label = { title: active ? "Schedule resumed" : "Schedule paused", detail: record.name };
    const write = outbox.update({ entity, label, record, payload: { active } });
    return reportSave(write, label.title, () => void setActive(record, !active));
  }

  function deleteSchedule(record: Schedule): Promise<boolean> {
    const label = { title: "Schedule deleted", detail: record.name };
    return reportSave(outbox.delete({ entity, label, record }), label.title);
  }

  return { createSchedule, updateSchedule, setActive, deleteSchedule };
}
