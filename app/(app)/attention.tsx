import type { ReactElement } from "react";

import { AttentionList } from "@/components/attention/AttentionList";

export default function AttentionScreen(): ReactElement {
  return <AttentionList />;
}
