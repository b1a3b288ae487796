import { useEffect, useEffectEvent, useState } from "react";

import { useWorkspace } from "@/hooks/session/use-workspace";
import { useAppServices } from "@/hooks/use-app-services";
import { describeError } from "@/services/api/error-messages";
import { getNotesDraftKey, submitNotesDraft } from "@/services/visits/visit-notes";
import type { Visit } from "@/types/entities";

const IDLE_SUBMIT_DELAY_MS = 10_000;

interface VisitNotes {
  text: string;
  /** True once `text` is in the phone's storage. */
  isSaved: boolean;
  errorMessage: string | null;
  changeText(text: string): void;
  submit(): void;
}

/** Stores each keystroke as a draft. The draft enters the outbox when typing pauses or ends. */
export function useVisitNotes(visit: Visit): VisitNotes {
  const workspace = useWorkspace();
  const { deviceStatus } = useAppServices();
  const { drafts } = workspace;
  const key = getNotesDraftKey(visit);
  const [typedText, setTypedText] = useState(drafts.values.get(key)?.value as string | undefined);
  const [storedText, setStoredText] = useState(typedText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function trackWrite(write: Promise<void>): void {
    write.then(
      () => setErrorMessage(null),
      (error) => setErrorMessage(describeError(error)),
    );
  }

  function changeText(value: string): void {
    setTypedText(value);
    trackWrite(drafts.change(() => ({ put: [{ key, value }] })).then(() => setStoredText(value)));
  }

  function submit(): void {
    if (typedText === undefined) return;
    if (errorMessage) changeText(typedText);
    trackWrite(submitNotesDraft(workspace, visit));
  }

  const submitLatest = useEffectEvent(submit);

  useEffect(() => {
    const timer = setTimeout(submitLatest, IDLE_SUBMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  useEffect(() => {
    const unsubscribe = deviceStatus.subscribe((current, previous) => {
      if (previous.isForeground && !current.isForeground) submitLatest();
    });
    return () => {
      unsubscribe();
      submitLatest();
    };
  }, [deviceStatus]);

  const isSaved = storedText === typedText && errorMessage === null;
  return { text: typedText ?? visit.notes, isSaved, errorMessage, changeText, submit };
}
