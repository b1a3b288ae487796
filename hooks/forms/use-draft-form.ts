import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { ZodType } from "zod";

import { useDraft } from "@/hooks/forms/use-draft";

type DraftFormOptions<Input, Output> = {
  /** Identifies the form and its record, such as `expense/new`. */
  draftKey: string;
  schema: ZodType<Output, Input>;
  defaultValues: Input;
};

export type DraftForm<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  /** True when the form opened with edits from an earlier time, until they are discarded. */
  isDraftRestored: boolean;
  /** Call it after the record is saved. */
  clearDraft(): void;
  /** Resets the form to `defaultValues`, and deletes the draft. */
  discardDraft(): void;
};

/** A validated form that stores each edited field and restores it when the form opens again. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  options: DraftFormOptions<Input, Output>,
): DraftForm<Input, Output> {
  const { draftKey, schema, defaultValues } = options;
  const { storedValue, saveDraft, clearDraft } = useDraft<Partial<Input>>(draftKey);
  const [isDraftRestored, setIsDraftRestored] = useState(Object.keys(storedValue ?? {}).length > 0);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...storedValue } as DefaultValues<Input>,
  });

  useEffect(() => {
    function saveEditedFields({ values }: { values: Input }): void {
      const editedEntries = Object.entries(values).filter(
        ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[field]),
      );
      saveDraft(Object.fromEntries(editedEntries) as Partial<Input>);
    }
    return form.subscribe({ formState: { values: true }, callback: saveEditedFields });
  }, [form, defaultValues, saveDraft]);

  function discardDraft(): void {
    form.reset(defaultValues);
    clearDraft();
    setIsDraftRestored(false);
  }

  return { form, isDraftRestored, clearDraft, discardDraft };
}
