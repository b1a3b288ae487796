import { useWorkspace } from "@/hooks/session/use-workspace";
import type { ApiClient } from "@/services/api/api-client";

type WriteOnline = (sendRequest: (api: ApiClient) => Promise<unknown>) => Promise<void>;

/** For writes that need the server's answer now. Resolves after downloading their result. */
export function useOnlineWrite(): WriteOnline {
  const { api, downloader } = useWorkspace();
  return async (sendRequest) => {
    await sendRequest(api);
    await downloader.pull();
  };
}
