import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { OnlineSubmit } from "@/components/forms/OnlineSubmit";
import type { OnlineForm } from "@/hooks/forms/use-online-form";

import { HeroScreen } from "./HeroScreen";

interface AuthFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  message: string;
  form: OnlineForm<Input, Output>;
  submitLabel: string;
  /** Shown under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A step of signing up or of recovering an account, in the look of the sign-in screen. */
export function AuthFormScreen<Input extends FieldValues, Output>({
  title,
  message,
  form,
  submitLabel,
  footer,
  children,
}: AuthFormScreenProps<Input, Output>): ReactElement {
  return (
    <HeroScreen step={{ title, message }} footer={footer}>
      {children}
      <OnlineSubmit label={submitLabel} form={form} />
    </HeroScreen>
  );
}
