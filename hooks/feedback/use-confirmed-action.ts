import { useMutation } from "@tanstack/react-query";

import { useToast } from "@/hooks/feedback/use-toast";
import { describeError } from "@/services/api/error-messages";

interface ConfirmedActionOptions {
  runAction: () => Promise<unknown>;
  successMessage: string;
  onClose: () => void;
}

interface ConfirmationProps {
  onConfirm: () => void;
  onClose: () => void;
  isLoading: boolean;
  errorMessage: string | null;
}

/** The props of a ConfirmSheet that stays open while its action runs, and if that fails. */
export function useConfirmedAction({
  runAction,
  successMessage,
  onClose,
}: ConfirmedActionOptions): ConfirmationProps {
  const showToast = useToast();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: runAction,
    onSuccess: () => {
      showToast(successMessage);
      onClose();
    },
  });
  return {
    onConfirm: () => mutate(),
    onClose: () => {
      reset();
      onClose();
    },
    isLoading: isPending,
    errorMessage: error && describeError(error),
  };
}
