import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { z } from "zod";

import { describeError } from "@/services/api/error-messages";
import { toErrorDetails } from "@/services/api/errors";

interface OnlineFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}

export interface OnlineForm<Input extends FieldValues, Output> extends Pick<
  UseFormReturn<Input, unknown, Output>,
  "control" | "setFocus" | "getValues"
> {
  submit: () => void;
  isSubmitting: boolean;
  /** True while the form holds edits that no request has saved or is saving. */
  hasUnsavedEdits: boolean;
  /** Why the last request failed, unless that is shown under a field. */
  errorMessage: string | undefined;
  /** The API's code for `errorMessage`. */
  errorCode: string | number | undefined;
}

/** A form that calls the API directly, not through the outbox, and keeps its input on failure. */
export function useOnlineForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: OnlineFormOptions<Input, Output>): OnlineForm<Input, Output> {
  const { control, setFocus, getValues, setError, handleSubmit, formState } = useForm<
    Input,
    unknown,
    Output
  >({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = formState;

  async function sendValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const { code, fields } = toErrorDetails(error);
      const refusedField = Object.keys(fields).find((name) => name in values);
      setError(
        (refusedField as FieldPath<Input> | undefined) ?? "root",
        { type: code, message: describeError(error) },
        { shouldFocus: true },
      );
    }
  }

  function submit(): void {
    if (!isSubmitting) void handleSubmit(sendValues)();
  }

  return {
    control,
    setFocus,
    getValues,
    submit,
    isSubmitting,
    hasUnsavedEdits: isDirty && !isSubmitting && !isSubmitSuccessful,
    errorMessage: errors.root?.message,
    errorCode: errors.root?.type,
  };
}
