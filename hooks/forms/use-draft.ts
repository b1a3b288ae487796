import { useState } from "react";

import { useWorkspace } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";

type Draft<T> = {
  /** What was typed before the screen last closed, if it was not saved. */
  storedValue: T | undefined;
  saveDraft(value: T): void;
  clearDraft(): void;
};

/** Keeps a form's input under `key`, so that it survives leaving the screen or an app kill. */
export function useDraft<T>(key: string): Draft<T> {
  const { drafts } = useWorkspace();
  const { reportError } = useAdapters().crashReporter;
  const [storedValue] = useState(() => drafts.values.get(key)?.value as T | undefined);
  return {
    storedValue,
    saveDraft: (value) => void drafts.change(() => ({ put: [{ key, value }] })).catch(reportError),
    clearDraft: () => void drafts.change(() => ({ remove: [key] })).catch(reportError),
  };
}
