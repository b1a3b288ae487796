import type { ReactElement } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { Banner, Button, type ButtonProps } from "@/components/ui";

interface OnlineSubmitProps extends Pick<ButtonProps, "label" | "variant"> {
  form: { submit: () => void; isSubmitting: boolean; errorMessage: string | undefined };
}

/** The submit button of a `useOnlineForm` form, under the failure or the offline notice. */
export function OnlineSubmit({ form, ...buttonProps }: OnlineSubmitProps): ReactElement {
  return (
    <>
      {form.errorMessage ? (
        <Banner tone="danger" message={form.errorMessage} />
      ) : (
        <ConnectionRequiredBanner />
      )}
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
