import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useVisitOrderTotal } from "@/hooks/orders/use-visit-order-total";
import { Banner, Button, DateField, Sheet } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import { endVisit } from "@/services/visits/end-visit";
import type { Visit } from "@/types/entities";
import { endVisitSchema, type EndVisitValues } from "@/utils/visit-form";

import { OutcomeField } from "./OutcomeField";

interface EndVisitFormProps {
  visit: Visit;
  /** Tells the user why the sheet opened, when they did not ask to end the visit. */
  reason?: string;
  onEnded?: () => void;
}

function EndVisitForm({ visit, reason, onEnded }: EndVisitFormProps): ReactElement {
  const workspace = useWorkspace();
  const { createUuid } = useAdapters();
  const { formatDate } = useFormatters();
  const today = useToday();
  const showToast = useToast();
  const hasOrder = useVisitOrderTotal(visit.id) !== null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(endVisitSchema),
    defaultValues: { outcome: hasOrder ? "ordered" : undefined, nextDate: null },
  });
  const isRescheduled = useWatch({ control, name: "outcome" }) === "rescheduled";
  const { mutate, isPending, error } = useMutation({
    mutationFn({ outcome, nextDate }: EndVisitValues) {
      const nextVisit = nextDate ? { id: createUuid(), plannedDate: nextDate } : undefined;
      return endVisit(workspace, visit, { outcome, nextVisit });
    },
    onSuccess(_, { nextDate }) {
      showToast(nextDate ? `New visit planned for ${formatDate(nextDate)}` : "Visit ended");
      onEnded?.();
    },
  });

  return (
    <>
      {reason ? <Banner tone="info" message={reason} /> : null}
      <OutcomeField control={control} name="outcome" label="How did it go?" />
      {isRescheduled && (
        <DateField control={control} name="nextDate" label="New visit on" minDate={today} />
      )}
      {error && <Banner tone="danger" message={describeError(error)} />}
      <Button
        label="Save outcome"
        isLoading={isPending}
        onPress={handleSubmit((values) => mutate(values))}
      />
    </>
  );
}

/** It is open for as long as it is mounted. */
export function EndVisitSheet({
  onClose,
  ...formProps
}: EndVisitFormProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet isOpen onClose={onClose} title="End visit" subtitle={formProps.visit.clientName}>
      <EndVisitForm {...formProps} />
    </Sheet>
  );
}
