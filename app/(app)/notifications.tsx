import type { ReactElement } from "react";

import { Inbox } from "@/components/notifications/Inbox";

export default function NotificationsScreen(): ReactElement {
  return <Inbox />;
}
