import type { ReactElement } from "react";

import { Banner, Button } from "@/components/ui";
import { useIsOnline } from "@/hooks/sync/use-sync-status";

interface OnlineSubmitProps {
  label: string;
  form: { submit: () => void; isSubmitting: boolean; errorMessage: string | undefined };
}

/** The submit button of a `useOnlineForm` form, under the failure or the offline notice. */
export function OnlineSubmit({ label, form }: OnlineSubmitProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      {!form.errorMessage && !isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message="You're offline. This step needs a connection."
        />
      )}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
