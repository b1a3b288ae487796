import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { StackScreen } from "@/components/ui";
import type { OnlineForm } from "@/hooks/forms/use-online-form";

import { DiscardPrompt } from "./DiscardPrompt";
import { OnlineSubmit } from "./OnlineSubmit";

interface OnlineFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: OnlineForm<Input, Output>;
  submitLabel: string;
  /** Set to false when the form holds only passwords. */
  hasDiscardPrompt?: boolean;
  children: ReactNode;
}

/** The screen of a `useOnlineForm` form. */
export function OnlineFormScreen<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  hasDiscardPrompt = true,
  children,
}: OnlineFormScreenProps<Input, Output>): ReactElement {
  return (
    <StackScreen title={title} footer={<OnlineSubmit label={submitLabel} form={form} />}>
      {children}
      {hasDiscardPrompt && <DiscardPrompt hasUnsavedEdits={form.hasUnsavedEdits} />}
    </StackScreen>
  );
}
