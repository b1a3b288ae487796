import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { AppText } from "./AppText";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetControlProps } from "./Sheet";
import { TextField } from "./TextField";

interface ReasonFormProps {
  confirmLabel: string;
  /** Receives the trimmed text. The caller closes the sheet. */
  onConfirm: (reason: string) => unknown;
  message?: string;
  label?: string;
  placeholder?: string;
  requiredMessage?: string;
  maxLength?: number;
  isDestructive?: boolean;
  errorMessage?: string | null;
  /** Shown under the text field. */
  children?: ReactNode;
}

/** Asks for a required text before an action such as a rejection. */
export function ReasonSheet({
  isOpen,
  onClose,
  title,
  ...formProps
}: SheetControlProps & ReasonFormProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} hasForm>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}

function ReasonForm({
  confirmLabel,
  onConfirm,
  message,
  label = "Reason",
  placeholder,
  requiredMessage = "Enter a reason.",
  maxLength = 500,
  isDestructive = false,
  errorMessage,
  children,
}: ReasonFormProps): ReactElement {
  const schema = z.object({
    reason: z
      .string()
      .trim()
      .min(1, requiredMessage)
      .max(maxLength, `Use at most ${maxLength} characters.`),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: "" },
  });
  return (
    <>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      <TextField
        control={control}
        name="reason"
        label={label}
        placeholder={placeholder}
        multiline
      />
      {children}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(({ reason }) => onConfirm(reason))}
      />
    </>
  );
}
