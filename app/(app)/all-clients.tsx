import type { ReactElement } from "react";

import { ClientDirectory } from "@/components/clients/ClientDirectory";

export default function AllClientsScreen(): ReactElement {
  return <ClientDirectory />;
}
