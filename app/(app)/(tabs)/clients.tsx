import type { ReactElement } from "react";

import { ClientDirectory } from "@/components/clients/ClientDirectory";

export default function ClientsScreen(): ReactElement {
  return <ClientDirectory isTab />;
}
