import type { ReactElement } from "react";

import { AuditTemplateList } from "@/components/audits/templates/AuditTemplateList";

export default function AuditTemplatesScreen(): ReactElement {
  return <AuditTemplateList />;
}
