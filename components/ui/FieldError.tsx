import type { ReactElement } from "react";

import { AppText, type AppTextProps } from "./AppText";

interface FieldErrorProps extends Pick<AppTextProps, "align"> {
  message: string | null | undefined;
}

/** The error under an input, which screen readers announce. Renders nothing without `message`. */
export function FieldError({ message, align }: FieldErrorProps): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger" align={align}>
      {message}
    </AppText>
  );
}
