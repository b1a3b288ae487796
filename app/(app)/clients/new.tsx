import type { ReactElement } from "react";

import { ClientForm } from "@/components/clients/ClientForm";

export default function NewClientScreen(): ReactElement {
  return <ClientForm />;
}
