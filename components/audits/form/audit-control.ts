import type { Control } from "react-hook-form";

import type { AuditFields, AuditFormValues } from "@/utils/audit-form";

export type AuditControl = Control<AuditFormValues, unknown, AuditFields>;
