import type { ReactElement } from "react";

import { PrivacyNotice } from "@/components/profile/PrivacyNotice";

export default function PrivacyScreen(): ReactElement {
  return <PrivacyNotice />;
}
