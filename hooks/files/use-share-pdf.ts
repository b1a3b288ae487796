import { useMutation } from "@tanstack/react-query";

import { useToast } from "@/hooks/feedback/use-toast";
import { useWorkspace } from "@/hooks/session/use-workspace";
import type { PdfExport } from "@/services/files/file-exporter";

/** Creates a PDF on the phone and opens the share sheet. A failure is shown as a toast. */
export function useSharePdf(): { sharePdf(pdf: PdfExport): void; isSharing: boolean } {
  const { exporter } = useWorkspace();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (pdf: PdfExport) => exporter.sharePdf(pdf),
    onError: () =>
      showToast("Couldn't create the PDF. Check the phone's free space and try again.", {
        tone: "error",
      }),
  });
  return { sharePdf: mutate, isSharing: isPending };
}
