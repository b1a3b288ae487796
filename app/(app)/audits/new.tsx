import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewAuditForm } from "@/components/audits/form/NewAuditForm";

export default function NewAuditScreen(): ReactElement {
  const { visitId } = useLocalSearchParams<{ visitId?: string }>();
  return visitId ? <NewAuditForm visitId={visitId} /> : <Redirect href="/" />;
}
