import type { ReactElement } from "react";

import { OnlineSubmit } from "@/components/forms/OnlineSubmit";
import { Banner, Button, DecimalField } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/feedback/use-confirmed-action";
import { useToast } from "@/hooks/feedback/use-toast";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useCompany } from "@/hooks/session/use-workspace";
import { useTargetActions } from "@/hooks/targets/use-target-actions";
import type { MonthResult } from "@/types/entities";
import { formatCount } from "@/utils/formatters";
import { getCommonTargetText, targetFormSchema } from "@/utils/target-form";
import { hasTarget } from "@/utils/targets";

interface TargetFormProps {
  month: string;
  /** Each of these members gets the same targets. */
  results: readonly MonthResult[];
  onDone: () => void;
}

export function TargetForm({ month, results, onDone }: TargetFormProps): ReactElement {
  const { currency } = useCompany();
  const showToast = useToast();
  const { assignTargets } = useTargetActions(month);
  const memberIds = results.map(({ memberId }) => memberId);
  const replacedCount = results.filter(hasTarget).length;
  const isTeam = results.length > 1;

  const form = useOnlineForm({
    schema: targetFormSchema,
    defaultValues: {
      orderValue: getCommonTargetText(results, "orderValue"),
      visitCount: getCommonTargetText(results, "visitCount"),
    },
    async onSubmit(values) {
      await assignTargets(memberIds, values);
      showToast("Targets saved");
      onDone();
    },
  });
  const removal = useConfirmedAction({
    runAction: () => assignTargets(memberIds, { orderValue: null, visitCount: null }),
    successMessage: "Targets removed",
    onClose: onDone,
  });

  return (
    <>
      {isTeam && replacedCount > 0 && (
        <Banner
          tone="warning"
          message={`This replaces the targets of ${formatCount(replacedCount, "rep")}. To change one rep's, open their scorecard.`}
        />
      )}
      <DecimalField
        control={form.control}
        name="orderValue"
        label="Order value target"
        hint="Submitted and confirmed orders, with tax"
        placeholder="No target"
        unit={currency}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("visitCount")}
      />
      <DecimalField
        control={form.control}
        name="visitCount"
        label="Visit target"
        hint="Completed visits, planned or not"
        placeholder="No target"
        unit="visits"
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <OnlineSubmit label="Save targets" form={form} />
      {removal.errorMessage ? <Banner tone="danger" message={removal.errorMessage} /> : null}
      {!isTeam && replacedCount > 0 && (
        <Button
          label="Remove targets"
          variant="secondary"
          isLoading={removal.isLoading}
          onPress={removal.onConfirm}
        />
      )}
    </>
  );
}
