import { useMutation } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { createQuerySerializer } from "openapi-fetch";
import { useState } from "react";

import { useToast } from "@/hooks/feedback/use-toast";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { describeError } from "@/services/api/error-messages";

type CsvRequest = {
  /** The file's name, without an extension. */
  name: string;
  path: string;
  /** Null and undefined values are omitted. */
  query?: Record<string, unknown>;
};

type CsvExporter = {
  exportCsv(request: CsvRequest): void;
  isExporting: boolean;
  /** From 0 to 1. It stays 0 while the server counts the rows. */
  progress: number;
};

const serializeQuery = createQuerySerializer();

/** Downloads a CSV in the phone's number format and shares it. A failure is shown as a toast. */
export function useCsvExport(): CsvExporter {
  const { exporter } = useWorkspace();
  const showToast = useToast();
  const [{ decimalSeparator }] = useLocales();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn({ name, path, query }: CsvRequest) {
      const search = serializeQuery({ ...query, decimalComma: decimalSeparator === "," });
      return exporter.shareCsv({ name, path: `${path}?${search}`, onProgress: setProgress });
    },
    onMutate: () => setProgress(0),
    onError: (error) => showToast(describeError(error), { tone: "error" }),
  });
  return { exportCsv: mutate, isExporting: isPending, progress };
}
