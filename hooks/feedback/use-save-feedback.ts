import { useToast } from "@/hooks/feedback/use-toast";
import { describeError } from "@/services/api/error-messages";

/** Awaits `write`, then shows `message` or the failure. Resolves to whether it was saved. */
type ReportSave = (write: Promise<unknown>, message: string, undo?: () => void) => Promise<boolean>;

export function useSaveFeedback(): ReportSave {
  const showToast = useToast();
  return async (write, message, undo) => {
    try {
      await write;
    } catch (error) {
      showToast(describeError(error), { tone: "error" });
      return false;
    }
    showToast(message, { onUndo: undo });
    return true;
  };
}
